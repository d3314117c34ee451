import type { Language } from "@gas-delivery/domain/messages";
import { RESET_CODE_MINUTES } from "@gas-delivery/domain/schemas/account";
import type { Mail } from "../../gateways/mail/gateway";

/** The code stays out of the subject, which a locked phone shows. */
export const resetMail: Record<Language, (company: string, code: string) => Omit<Mail, "to">> = {
  es: (company, code) => ({
    subject: `${company}: tu código para restablecer la contraseña`,
    text: [
      "Escribe este código en la app para elegir una contraseña nueva:",
      code,
      `Vence en ${RESET_CODE_MINUTES} minutos y sirve una sola vez. No lo compartas con nadie.`,
      "Si no lo pediste, ignora este correo: tu contraseña sigue igual.",
    ].join("\n\n"),
  }),
  en: (company, code) => ({
    subject: `${company}: your password reset code`,
    text: [
      "Type this code in the app to choose a new password:",
      code,
      `It expires in ${RESET_CODE_MINUTES} minutes and works once. Do not share it with anyone.`,
      "If you did not ask for it, ignore this email: your password has not changed.",
    ].join("\n\n"),
  }),
};
