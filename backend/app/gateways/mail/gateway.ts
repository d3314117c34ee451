export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  send(mail: Mail): Promise<void>;
}
