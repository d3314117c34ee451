export const en = {
  map: "Map of the stations",
  fromPhone: "Nearest to you first. Tap a station for directions.",
  fromAddress: "Using your address location",
  measuredFrom: "Distances are from “{{label}}”.",
  byName: "Stations by name",
  reason: {
    locating: "Looking for your phone's location…",
    denied: "Allow location in your settings to sort from where you are.",
    unavailable: "We couldn't find your phone's location.",
  },
  locate: "Use my location",
  directions: "Get directions",
  emptyTitle: "No stations yet",
  emptyMessage: "Our vehicle refuelling stations will be listed here.",
};

export const es: typeof en = {
  map: "Mapa de las estaciones",
  fromPhone: "Primero las más cercanas a ti. Toca una para saber cómo llegar.",
  fromAddress: "Usando la ubicación de tu dirección",
  measuredFrom: "Las distancias son desde “{{label}}”.",
  byName: "Estaciones por nombre",
  reason: {
    locating: "Buscando la ubicación de tu teléfono…",
    denied: "Permite la ubicación en tus ajustes para medir desde donde estás.",
    unavailable: "No encontramos la ubicación de tu teléfono.",
  },
  locate: "Usar mi ubicación",
  directions: "Cómo llegar",
  emptyTitle: "Aún no hay estaciones",
  emptyMessage: "Aquí verás nuestras estaciones de carburación.",
};
