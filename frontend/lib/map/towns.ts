import type { CoveredArea } from "@gas-delivery/domain/schemas/zone";

/** Every state capital and the larger cities, to within a few kilometers: enough to start a map from. */
const TOWNS: readonly [name: string, state: string, lat: number, lng: number][] = [
  ["Acapulco", "Guerrero", 16.86, -99.88],
  ["Aguascalientes", "Aguascalientes", 21.88, -102.29],
  ["Campeche", "Campeche", 19.84, -90.53],
  ["Cancún", "Quintana Roo", 21.16, -86.85],
  ["Celaya", "Guanajuato", 20.52, -100.81],
  ["Chetumal", "Quintana Roo", 18.51, -88.3],
  ["Chihuahua", "Chihuahua", 28.64, -106.08],
  ["Chilpancingo", "Guerrero", 17.55, -99.5],
  ["Ciudad de México", "CDMX", 19.43, -99.13],
  ["Ciudad Juárez", "Chihuahua", 31.69, -106.42],
  ["Ciudad Obregón", "Sonora", 27.49, -109.94],
  ["Ciudad Victoria", "Tamaulipas", 23.74, -99.14],
  ["Coatzacoalcos", "Veracruz", 18.14, -94.44],
  ["Colima", "Colima", 19.24, -103.72],
  ["Cuernavaca", "Morelos", 18.92, -99.23],
  ["Culiacán", "Sinaloa", 24.8, -107.39],
  ["Durango", "Durango", 24.03, -104.66],
  ["Ecatepec", "Estado de México", 19.6, -99.05],
  ["Ensenada", "Baja California", 31.87, -116.6],
  ["Guadalajara", "Jalisco", 20.67, -103.35],
  ["Guanajuato", "Guanajuato", 21.02, -101.26],
  ["Hermosillo", "Sonora", 29.08, -110.96],
  ["Irapuato", "Guanajuato", 20.68, -101.35],
  ["La Paz", "Baja California Sur", 24.14, -110.31],
  ["Lagos de Moreno", "Jalisco", 21.36, -101.93],
  ["León", "Guanajuato", 21.12, -101.68],
  ["Linares", "Nuevo León", 24.86, -99.57],
  ["Los Mochis", "Sinaloa", 25.79, -108.99],
  ["Matamoros", "Tamaulipas", 25.87, -97.5],
  ["Mazatlán", "Sinaloa", 23.24, -106.41],
  ["Mérida", "Yucatán", 20.97, -89.62],
  ["Mexicali", "Baja California", 32.63, -115.45],
  ["Monclova", "Coahuila", 26.91, -101.42],
  ["Monterrey", "Nuevo León", 25.67, -100.31],
  ["Morelia", "Michoacán", 19.7, -101.19],
  ["Nuevo Laredo", "Tamaulipas", 27.48, -99.52],
  ["Oaxaca", "Oaxaca", 17.06, -96.73],
  ["Pachuca", "Hidalgo", 20.12, -98.74],
  ["Puebla", "Puebla", 19.04, -98.2],
  ["Puerto Vallarta", "Jalisco", 20.64, -105.22],
  ["Querétaro", "Querétaro", 20.59, -100.39],
  ["Reynosa", "Tamaulipas", 26.08, -98.29],
  ["Salamanca", "Guanajuato", 20.57, -101.2],
  ["Saltillo", "Coahuila", 25.42, -101.0],
  ["San Juan del Río", "Querétaro", 20.39, -100.0],
  ["San Luis Potosí", "San Luis Potosí", 22.15, -100.98],
  ["San Miguel de Allende", "Guanajuato", 20.91, -100.74],
  ["Silao", "Guanajuato", 20.94, -101.43],
  ["Tampico", "Tamaulipas", 22.25, -97.86],
  ["Tapachula", "Chiapas", 14.91, -92.26],
  ["Tehuacán", "Puebla", 18.46, -97.39],
  ["Tepic", "Nayarit", 21.51, -104.89],
  ["Tijuana", "Baja California", 32.51, -117.01],
  ["Tlaxcala", "Tlaxcala", 19.32, -98.24],
  ["Toluca", "Estado de México", 19.29, -99.66],
  ["Torreón", "Coahuila", 25.54, -103.42],
  ["Tuxtla Gutiérrez", "Chiapas", 16.75, -93.12],
  ["Uruapan", "Michoacán", 19.42, -102.06],
  ["Veracruz", "Veracruz", 19.18, -96.14],
  ["Villahermosa", "Tabasco", 17.99, -92.93],
  ["Xalapa", "Veracruz", 19.53, -96.92],
  ["Zacatecas", "Zacatecas", 22.77, -102.58],
];

const plain = (text: string) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** The towns whose name or state has each typed word at the start of one of its own, accents and case aside. */
export function findTowns(typed: string): CoveredArea[] {
  const words = plain(typed).match(/[a-z]+/g);
  if (!words) return [];
  const holdsWords = (text: string) => words.every((word) => ` ${plain(text)}`.includes(` ${word}`));
  return TOWNS.filter(([name, state]) => holdsWords(`${name} ${state}`))
    .sort(([a], [b]) => Number(holdsWords(b)) - Number(holdsWords(a)))
    .map(([name, , lat, lng]) => ({ id: `town:${name}`, name, center: { lat, lng } }));
}
