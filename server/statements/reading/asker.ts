import type { FileQuestion } from '../../../core/statements/api';
import type { Answers } from '../../../core/statements/schemas';
import { Refused } from '../../http/refusals';

/** Reading stops here until the member answers. */
export class OpenQuestion extends Refused {
  constructor(readonly question: FileQuestion) {
    const refusal = { code: 'ambiguous', message: `${question.text} ${question.detail}`, question };
    super(400, refusal);
  }
}

/** What an account remembers of one layout. */
export interface Memory {
  /** The member's own answers. */
  told: Answers;
  /** What earlier files made plain. */
  learned: Answers;
}

/** What the file says: something `plain` outweighs earlier files, and something `likely` does not. */
export interface Evidence {
  plain?: string;
  likely?: string;
}

/** Settles what a file leaves open, and keeps a record of how. */
export class Asker {
  readonly memory: Memory;
  readonly settled: (FileQuestion & { answer: string })[] = [];

  constructor(answers: Answers = {}, remembered?: Memory) {
    this.memory = { told: { ...remembered?.told, ...answers }, learned: { ...remembered?.learned } };
  }

  settle(question: FileQuestion, { plain, likely }: Evidence = {}): string {
    const { told, learned } = this.memory;
    const { name, options } = question;
    const answer = [told[name], plain, learned[name], likely].find((each) =>
      options.some(({ value }) => value === each),
    );
    if (answer === undefined) throw new OpenQuestion(question);
    if (answer === plain) Object.assign(learned, { [name]: answer });
    if (options.length > 1) this.settled.push({ ...question, answer });
    return answer;
  }
}
