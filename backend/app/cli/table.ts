/** Prints rows in aligned columns. Control characters, which could steer a terminal, become spaces. */
export function printTable(headings: string[], rows: (string | number | null)[][]): void {
  const lines = [headings, ...rows].map((row) =>
    row.map((cell) => String(cell ?? "-").replace(/\p{Cc}/gu, " ")),
  );
  const widths = headings.map((_, column) =>
    lines.reduce((most, line) => Math.max(most, line[column]?.length ?? 0), 0),
  );
  for (const line of lines)
    console.log(
      line
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join("  ")
        .trimEnd(),
    );
}
