import { signal } from '@preact/signals-core';

interface Chore {
  verb: 'Preparing' | 'Saving';
  done: number;
  total: number;
}

/** Work on many files, which goes on whatever screen is open. */
export class Chores {
  readonly running = signal<readonly Chore[]>([]);

  /** `work` calls `step` after each file. */
  async run<Value>(
    verb: Chore['verb'],
    total: number,
    work: (step: () => void) => Promise<Value>,
  ): Promise<Value> {
    let chore: Chore = { verb, done: 0, total };
    this.running.value = [...this.running.value, chore];
    try {
      return await work(() => {
        const before = chore;
        chore = { ...before, done: before.done + 1 };
        this.running.value = this.running.value.map((each) => (each === before ? chore : each));
      });
    } finally {
      this.running.value = this.running.value.filter((each) => each !== chore);
    }
  }
}
