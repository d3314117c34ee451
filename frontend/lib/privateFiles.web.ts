import type { PrivateFile } from "./privateFiles";

export const handOverKind = "download";

const addresses = new Map<string, string>();

export function keepPrivately({ name, type, bytes }: PrivateFile): string {
  const address = addresses.get(name) ?? URL.createObjectURL(new Blob([bytes], { type }));
  addresses.set(name, address);
  return address;
}

export async function handOver(file: PrivateFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: keepPrivately(file), download: file.name }).click();
}

export async function erasePrivateFiles(): Promise<void> {
  for (const address of addresses.values()) URL.revokeObjectURL(address);
  addresses.clear();
}
