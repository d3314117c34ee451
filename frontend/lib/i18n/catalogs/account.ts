export const en = {
  groups: { details: "My details", help: "Help", access: "Sign-in" },
  language: "Language",
  signOut: {
    title: "Sign out?",
    message:
      "Your orders and points stay in your account. Drafts and unsent messages on this phone are erased.",
  },
  profile: { email: "You sign in as {{email}}", saved: "Profile saved" },
  password: {
    current: "Current password",
    new: "New password",
    note: "You will be signed out on your other devices.",
    changed: "Password changed",
  },
  reset: {
    intro: "We will email you a code for choosing a new password.",
    send: "Send code",
    haveCode: "I already have a code",
    sent: "If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes. Check your spam folder too.",
    askUs: "Contact us and we will give you a code for choosing a new password.",
    code: "Code",
    codeHint: "{{digits}} digits.",
    submit: "Save and sign in",
    askAgain: "Ask for a new code",
  },
  deletion: {
    erased: "What is erased",
    erasedDetail: "Your profile, addresses, tax profiles and chats.",
    kept: "What is kept",
    keptDetail:
      "Past orders, without your name or address, and issued invoices. Tax law requires it for five years.",
    points_one: "You will lose your point.",
    points_other: "You will lose your {{points}} points.",
    seeOrders: "See my orders",
    confirmTitle: "Delete your account?",
    confirmMessage: "This cannot be undone.",
    confirm: "Yes, delete it",
    done: "Your account was deleted",
  },
};

export const es: typeof en = {
  groups: { details: "Mis datos", help: "Ayuda", access: "Acceso" },
  language: "Idioma",
  signOut: {
    title: "¿Cerrar sesión?",
    message:
      "Tus pedidos y puntos siguen en tu cuenta. Se borran de este teléfono los borradores y los mensajes sin enviar.",
  },
  profile: { email: "Inicias sesión como {{email}}", saved: "Perfil guardado" },
  password: {
    current: "Contraseña actual",
    new: "Contraseña nueva",
    note: "Se cerrará tu sesión en tus otros dispositivos.",
    changed: "Contraseña cambiada",
  },
  reset: {
    intro: "Te enviaremos por correo un código para elegir una contraseña nueva.",
    send: "Enviar código",
    haveCode: "Ya tengo un código",
    sent: "Si {{email}} tiene una cuenta, el código va en camino. Vence en {{minutes}} minutos. Revisa también el correo no deseado.",
    askUs: "Contáctanos y te daremos un código para elegir una contraseña nueva.",
    code: "Código",
    codeHint: "{{digits}} dígitos.",
    submit: "Guardar e iniciar sesión",
    askAgain: "Pedir otro código",
  },
  deletion: {
    erased: "Qué se borra",
    erasedDetail: "Tu perfil, tus direcciones, tus datos fiscales y tus chats.",
    kept: "Qué se conserva",
    keptDetail:
      "Los pedidos anteriores, sin tu nombre ni tu dirección, y las facturas emitidas. La ley fiscal lo exige por cinco años.",
    points_one: "Perderás tu punto.",
    points_other: "Perderás tus {{points}} puntos.",
    seeOrders: "Ver mis pedidos",
    confirmTitle: "¿Eliminar tu cuenta?",
    confirmMessage: "No se puede deshacer.",
    confirm: "Sí, eliminarla",
    done: "Tu cuenta fue eliminada",
  },
};
