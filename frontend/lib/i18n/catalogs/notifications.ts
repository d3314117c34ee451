export const en = {
  kinds: {
    confirmed: "Order #{{number}} is confirmed",
    en_route: "Order #{{number}} is on its way",
    delivered: "Order #{{number}} was delivered",
    cancelled: "Order #{{number}} was cancelled",
    invoice_issued: "The invoice for order #{{number}} is ready",
    invoice_failed: "We couldn't issue the invoice for order #{{number}}",
    chat_reply: "Support replied to you",
    address_covered: "You can now order at one of your addresses",
  },
  several: "You have new notifications",
  show: "Show notifications",
  showDetail: "Orders, invoices and chat replies, while the app is open or when you next open it.",
  emptyTitle: "No notifications yet",
  emptyMessage: "News of your orders, invoices and chat is kept here.",
};

export const es: typeof en = {
  kinds: {
    confirmed: "Tu pedido #{{number}} está confirmado",
    en_route: "Tu pedido #{{number}} va en camino",
    delivered: "Entregamos tu pedido #{{number}}",
    cancelled: "Se canceló tu pedido #{{number}}",
    invoice_issued: "La factura del pedido #{{number}} está lista",
    invoice_failed: "No pudimos emitir la factura del pedido #{{number}}",
    chat_reply: "Soporte te respondió",
    address_covered: "Ya puedes pedir en una de tus direcciones",
  },
  several: "Tienes notificaciones nuevas",
  show: "Mostrar notificaciones",
  showDetail: "Pedidos, facturas y respuestas del chat, con la app abierta o cuando vuelvas a abrirla.",
  emptyTitle: "Aún no hay notificaciones",
  emptyMessage: "Aquí se guardan las novedades de tus pedidos, tus facturas y el chat.",
};
