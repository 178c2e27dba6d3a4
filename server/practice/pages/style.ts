export const STYLE = `
:root {
  color-scheme: light dark;
  --page: #f9fafb; --card: #fff; --border: #e5e7eb; --edge: #8a919e; --text: #111827; --soft: #6b7280;
  --blue: #2563eb; --on-blue: #fff; --band: #2563eb; --green: #15803d; --amber: #b45309; --notice: #fef7e5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f172a; --card: #1e293b; --border: #334155; --edge: #64748b; --text: #fff; --soft: #94a3b8;
    --blue: #60a5fa; --on-blue: #0f172a; --band: #1e3a8a; --green: #4ade80; --amber: #fbbf24; --notice: #3a3320;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.45 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
header { background: var(--band); color: #fff; padding: 24px 0 44px; }
header div, main { max-width: 32rem; margin: 0 auto; padding: 0 16px; }
header p {
  display: inline-block; margin-top: 8px; padding: 2px 12px; border-radius: 16px; background: #0003;
  font-size: .875rem; font-weight: 500;
}
h1 { font-size: 1.5rem; font-weight: 600; line-height: 1.25; }
h2 { font-size: 1.125rem; font-weight: 600; }
main { margin-top: -24px; padding-bottom: 32px; }
main, .panel, form { display: grid; gap: 16px; }
.panel {
  padding: 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--card);
  box-shadow: 0 2px 8px #0f172a0f;
}
.soft { color: var(--soft); font-size: .875rem; }
.centred { text-align: center; }
.ending { justify-items: center; gap: 8px; padding: 32px 24px; text-align: center; }
.ending .disc { width: 64px; height: 64px; margin-bottom: 8px; }
.ending svg { width: 32px; height: 32px; }
.notice { background: var(--notice); }
.row { display: flex; align-items: center; gap: 12px; }
.row > .words { flex: 1; display: grid; }
.row b { font-weight: 500; }
.amount { font-weight: 600; font-variant-numeric: tabular-nums; text-align: right; }
.amount .soft { display: block; font-weight: 400; }
.disc {
  flex: none; display: grid; place-items: center; width: 40px; height: 40px; border-radius: 50%;
  color: var(--blue); background: color-mix(in srgb, currentColor 12%, transparent);
}
.disc.good { color: var(--green); }
.disc.wary { color: var(--amber); }
svg { width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
ul, fieldset { display: grid; gap: 12px; padding: 0; border: 0; list-style: none; }
legend { padding: 0 0 12px; }
form + form { padding-top: 16px; border-top: 1px solid var(--border); }
.field { display: grid; gap: 4px; align-content: start; }
.field label { font-size: .875rem; font-weight: 500; }
.pair { display: flex; flex-wrap: wrap; gap: 12px; }
.pair > * { flex: 1 1 7rem; }
.pair > button { flex-basis: auto; width: auto; }
.pair > .wide { flex: 2 1 10rem; }
input[type=text], select, button { width: 100%; min-height: 48px; padding: 8px 12px; border-radius: 10px; font: inherit; }
input[type=text], select { border: 1px solid var(--edge); background: var(--card); color: inherit; }
input[aria-invalid], select[aria-invalid] { border: 2px solid var(--amber); }
.problem { color: var(--amber); font-size: .875rem; }
.choice { min-height: 56px; padding: 8px 12px; border: 1px solid var(--border); border-radius: 12px; cursor: pointer; }
.choice:has(:checked) { border-color: var(--blue); box-shadow: 0 0 0 1px var(--blue); }
.choice input { flex: none; width: 20px; height: 20px; accent-color: var(--blue); }
button { border: 1px solid var(--blue); background: var(--blue); color: var(--on-blue); font-weight: 600; cursor: pointer; }
button.quiet { border-color: var(--border); background: none; color: var(--blue); }
button:active { opacity: .75; }
:focus-visible { outline: 2px solid var(--blue); outline-offset: 2px; }
`;
