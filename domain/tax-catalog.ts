import type { RfcKind } from "./rfc";

// The SAT's catalogs c_RegimenFiscal and c_UsoCFDI, version 10.14. Names are the SAT's, as certificates print them.

const BUSINESS = {
  G01: "Adquisición de mercancías",
  G02: "Devoluciones, descuentos o bonificaciones",
  G03: "Gastos en general",
  I01: "Construcciones",
  I02: "Mobiliario y equipo de oficina por inversiones",
  I03: "Equipo de transporte",
  I04: "Equipo de computo y accesorios",
  I05: "Dados, troqueles, moldes, matrices y herramental",
  I06: "Comunicaciones telefónicas",
  I07: "Comunicaciones satelitales",
  I08: "Otra maquinaria y equipo",
};
const PERSONAL = {
  D01: "Honorarios médicos, dentales y gastos hospitalarios",
  D02: "Gastos médicos por incapacidad o discapacidad",
  D03: "Gastos funerales",
  D04: "Donativos",
  D05: "Intereses reales efectivamente pagados por créditos hipotecarios (casa habitación)",
  D06: "Aportaciones voluntarias al SAR",
  D07: "Primas por seguros de gastos médicos",
  D08: "Gastos de transportación escolar obligatoria",
  D09: "Depósitos en cuentas para el ahorro, primas que tengan como base planes de pensiones",
  D10: "Pagos por servicios educativos (colegiaturas)",
};
const ANYONE = { S01: "Sin efectos fiscales", CP01: "Pagos" };

export const USE_NAMES: Record<string, string> = { ...BUSINESS, ...PERSONAL, ...ANYONE, CN01: "Nómina" };

interface Regime {
  code: string;
  name: string;
  holders: "individual" | "company" | "both";
  uses: string[];
}

const regime = (code: string, holders: Regime["holders"], uses: string[], name: string): Regime => ({
  code,
  name,
  holders,
  uses: [...uses, ...Object.keys(ANYONE)],
});
const [business, personal] = [Object.keys(BUSINESS), Object.keys(PERSONAL)];
const mixed = [...business, ...personal];

export const REGIMES: Regime[] = [
  regime("601", "company", business, "General de Ley Personas Morales"),
  regime("603", "company", business, "Personas Morales con Fines no Lucrativos"),
  regime("605", "individual", [...personal, "CN01"], "Sueldos y Salarios e Ingresos Asimilados a Salarios"),
  regime("606", "individual", mixed, "Arrendamiento"),
  regime("607", "individual", personal, "Régimen de Enajenación o Adquisición de Bienes"),
  regime("608", "individual", personal, "Demás ingresos"),
  regime("610", "both", [], "Residentes en el Extranjero sin Establecimiento Permanente en México"),
  regime("611", "individual", personal, "Ingresos por Dividendos (socios y accionistas)"),
  regime("612", "individual", mixed, "Personas Físicas con Actividades Empresariales y Profesionales"),
  regime("614", "individual", personal, "Ingresos por intereses"),
  regime("615", "individual", personal, "Régimen de los ingresos por obtención de premios"),
  regime("616", "individual", ["G02"], "Sin obligaciones fiscales"),
  regime(
    "620",
    "company",
    business,
    "Sociedades Cooperativas de Producción que optan por diferir sus ingresos",
  ),
  regime("621", "individual", business, "Incorporación Fiscal"),
  regime("622", "company", business, "Actividades Agrícolas, Ganaderas, Silvícolas y Pesqueras"),
  regime("623", "company", business, "Opcional para Grupos de Sociedades"),
  regime("624", "company", business, "Coordinados"),
  regime(
    "625",
    "individual",
    mixed,
    "Régimen de las Actividades Empresariales con ingresos a través de Plataformas Tecnológicas",
  ),
  regime("626", "both", business, "Régimen Simplificado de Confianza"),
];

const NO_OBLIGATIONS = "616";

export const findRegime = (code: string): Regime | undefined => REGIMES.find((entry) => entry.code === code);

export const regimesFor = (kind: RfcKind): Regime[] =>
  REGIMES.filter(({ code, holders }) =>
    kind === "generic" ? code === NO_OBLIGATIONS : holders === kind || holders === "both",
  );
