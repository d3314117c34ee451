export const en = {
  call: "Call {{line}}",
  channel: { phone: "Call", whatsapp: "WhatsApp", email: "Email", web: "Website" },
  channelsMissing: "We couldn't load the ways to reach us.",
  message: {
    subject: "Gas order",
    ask: "Hello, I would like to order gas.",
    orderSubject: "Order #{{number}}",
    askAboutOrder: "Hello, I am writing about my order #{{number}}.",
    address: "Address: {{address}}",
    references: "References: {{references}}",
  },
  uncovered: {
    title: "In-app ordering is unavailable at this address",
    message: "It is outside the areas that the app covers. Ask for your gas through our official channels.",
  },
  noPrice: {
    title: "There is no price for {{zone}} right now",
    message:
      "Until there is, the app can't take orders here. Ask for your gas through our official channels.",
  },
  otherAddresses: "Or order for another address",
  areas: {
    title: "Covered areas",
    nearest: "Nearest",
    yours: "Your area",
    none: "The app is not taking orders in any area right now.",
  },
  contact: {
    title: "Official channels",
    intro: "Order or ask us anything, wherever you live.",
    withAddress: "Your messages will already include this address: {{address}}.",
    withOrder: "Your messages will already include order #{{number}} and its address.",
  },
};

export const es: typeof en = {
  call: "Llamar al {{line}}",
  channel: { phone: "Llamar", whatsapp: "WhatsApp", email: "Correo", web: "Sitio web" },
  channelsMissing: "No pudimos cargar nuestros medios de contacto.",
  message: {
    subject: "Pedido de gas",
    ask: "Hola, quiero pedir gas.",
    orderSubject: "Pedido #{{number}}",
    askAboutOrder: "Hola, escribo por mi pedido #{{number}}.",
    address: "Dirección: {{address}}",
    references: "Referencias: {{references}}",
  },
  uncovered: {
    title: "La app no toma pedidos en esta dirección",
    message: "Queda fuera de cobertura. Pide tu gas por nuestros canales oficiales.",
  },
  noPrice: {
    title: "Por ahora no hay precio para {{zone}}",
    message: "Mientras tanto, la app no toma pedidos aquí. Pide tu gas por nuestros canales oficiales.",
  },
  otherAddresses: "O pide para otra dirección",
  areas: {
    title: "Zonas de servicio",
    nearest: "La más cercana",
    yours: "Tu zona",
    none: "Por ahora la app no toma pedidos en ninguna zona.",
  },
  contact: {
    title: "Canales oficiales",
    intro: "Pide tu gas o resuelve tus dudas, vivas donde vivas.",
    withAddress: "Si nos escribes, el mensaje ya incluye tu dirección: {{address}}.",
    withOrder: "Si nos escribes, el mensaje ya incluye el pedido #{{number}} y su dirección.",
  },
};
