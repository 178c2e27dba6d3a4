// Stands in for expo-task-manager and expo-background-task.
const defined = new Map<string, () => Promise<number>>();
const registered = new Set<string>();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const defineTask = (name: string, task: () => Promise<number>) => void defined.set(name, task);

export async function registerTaskAsync(name: string) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  registered.add(name);
}

/** What the system does now and then, whether or not the app is open. */
export const runBackgroundTasks = () => Promise.all([...registered].map((name) => defined.get(name)?.()));
