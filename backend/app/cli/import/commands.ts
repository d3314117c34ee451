import { partsOf } from "@gas-delivery/domain/geojson";
import {
  MAX_LOAD_BYTES,
  type ImportReport,
  type ZoneOverview,
} from "@gas-delivery/domain/schemas/coverage-admin";
import { Option, type Command } from "commander";
import { DEFAULT_TIME_ZONE } from "../../lib/time";
import { connectBackoffice } from "../backoffice-client";
import { readText, refuseImport } from "./file";
import { readPrices, readStations } from "./formats";
import { readZones, type ZoneOptions } from "./zone-file";

interface ImportOptions {
  encoding: string;
  dryRun?: boolean;
}

/** The file's text, the server's zones, and the way to send what is read from them. */
async function begin(file: string, command: Command) {
  const text = await readText(file, command.opts<ImportOptions>().encoding);
  const backoffice = connectBackoffice(command);
  const zones: ZoneOverview[] = [];
  for await (const zone of backoffice.each<ZoneOverview>("/backoffice/zones")) zones.push(zone);

  const send = (body: object, dryRun?: boolean) => {
    if (Buffer.byteLength(JSON.stringify(body)) > MAX_LOAD_BYTES) {
      throw refuseImport([
        "This is more than the 5 MB that one import may hold. Split the file, or simplify its outlines.",
      ]);
    }
    return backoffice.post<ImportReport>(`/backoffice/imports/${command.name()}`, body, { dryRun });
  };
  return { text, zones, send };
}

function printReport({ items }: ImportReport, lines: string[], { dryRun }: ImportOptions): void {
  const count = (outcome: string) => `${items.filter((item) => item.outcome === outcome).length} ${outcome}`;
  const totals = ["added", "changed", "unchanged"].map(count).join(", ");
  const summary = dryRun ? `Dry run, nothing was stored: ${totals}.` : `Imported: ${totals}.`;
  console.log(
    [...items.map(({ outcome }, index) => `${outcome.padEnd(9)}  ${lines[index]}`), summary].join("\n"),
  );
}

async function importZones(file: string, options: ImportOptions & ZoneOptions, command: Command) {
  const { text, zones, send } = await begin(file, command);
  const items = readZones(text, options, zones);
  const lines = items.map(({ id, name, polygon, timeZone, active }) => {
    const stored = zones.find((zone) => zone.id === id);
    const state = (active ?? stored?.active ?? true) ? "active" : "switched off";
    return [
      id,
      name,
      `polygons: ${partsOf(polygon).length}`,
      timeZone ?? stored?.timeZone ?? DEFAULT_TIME_ZONE,
      state,
    ].join("  ");
  });
  printReport(await send({ items }, options.dryRun), lines, options);
}

async function importPrices(
  file: string,
  options: ImportOptions & { confirmJumps?: boolean },
  command: Command,
) {
  const { text, zones, send } = await begin(file, command);
  const entries = readPrices(text, zones);
  const body = { items: entries.map(({ item }) => item), confirmJumps: options.confirmJumps };

  // The flag confirms every jump at once, so all of them are shown first.
  const trial = await send(body, true);
  const jumps = entries.flatMap(({ item, place }, index) => {
    const last = trial.items[index]?.farFrom;
    return last
      ? `${place("pricePerLiter")}: ${item.pricePerLiter} is far from the last price of ${item.zoneId}, ${last}. If it is right, add --confirm-jumps.`
      : [];
  });
  if (jumps.length > 0 && !options.confirmJumps) throw refuseImport(jumps);

  const lines = body.items.map(
    ({ zoneId, effectiveFrom, pricePerLiter }) => `${zoneId}  ${effectiveFrom}  ${pricePerLiter}`,
  );
  printReport(options.dryRun ? trial : await send(body), lines, options);
}

async function importStations(file: string, options: ImportOptions, command: Command) {
  const { text, zones, send } = await begin(file, command);
  const items = readStations(text, zones).map(({ item }) => item);
  const lines = items.map(
    ({ id, name, lat, lng, hours, zoneId }) => `${id}  ${name}  ${lat}, ${lng}  ${hours}  ${zoneId}`,
  );
  printReport(await send({ items }, options.dryRun), lines, options);
}

export function addImportCommands(program: Command): void {
  const group = program
    .command("import")
    .description("load zones, prices or stations from a file, all or nothing");
  const importOf = (name: string, description: string) =>
    group
      .command(name)
      .description(description)
      .argument("<file>")
      .option("--dry-run", "check the file and show what would change, storing nothing")
      .option("--encoding <name>", "the file's encoding, such as windows-1252 or utf-16le", "utf-8");

  importOf("zones", 'load GeoJSON: one zone for each "id" property, or the whole file as one')
    .option("--id <id>", "load the whole file as the zone with this id")
    .option("--name <name>", "load the whole file as the zone with this name")
    .addOption(
      new Option("--split", 'make a zone of each "name" property, where features have no id').conflicts([
        "id",
        "name",
      ]),
    )
    .option("--time-zone <name>", `IANA time zone (a new zone's default: ${DEFAULT_TIME_ZONE})`)
    .option("--active", "switch the zones on (a new zone's default)")
    .option("--no-active", "switch the zones off")
    .action(importZones);

  importOf("prices", "load CSV with the columns zone, date and price (or zona, fecha, precio)")
    .option("--confirm-jumps", "accept prices that are far from the last")
    .action(importPrices);

  importOf("stations", "load CSV with the columns id, name, lat, lng, hours and zone (or in Spanish)").action(
    importStations,
  );
}
