import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";

/** A sandbox's memory. With a file it outlives a restart, as a real gateway's records do. */
export function sandboxState<State>(file: string | undefined, empty: State): { state: State; save(): void } {
  const state = file && existsSync(file) ? (JSON.parse(readFileSync(file, "utf8")) as State) : empty;
  return {
    state,
    save() {
      if (!file) return;
      writeFileSync(`${file}.new`, JSON.stringify(state), { flush: true });
      renameSync(`${file}.new`, file);
    },
  };
}
