import * as account from "./catalogs/account";
import * as addresses from "./catalogs/addresses";
import * as chat from "./catalogs/chat";
import * as agentConsole from "./catalogs/console";
import * as home from "./catalogs/home";
import * as invoices from "./catalogs/invoices";
import * as notifications from "./catalogs/notifications";
import * as ordering from "./catalogs/ordering";
import * as orders from "./catalogs/orders";
import * as points from "./catalogs/points";
import * as referral from "./catalogs/referral";
import * as shell from "./catalogs/shell";
import * as stations from "./catalogs/stations";
import * as ui from "./catalogs/ui";

export const en = {
  account: account.en,
  addresses: addresses.en,
  chat: chat.en,
  console: agentConsole.en,
  home: home.en,
  invoices: invoices.en,
  notifications: notifications.en,
  ordering: ordering.en,
  orders: orders.en,
  points: points.en,
  referral: referral.en,
  shell: shell.en,
  stations: stations.en,
  ui: ui.en,
};

export const es: typeof en = {
  account: account.es,
  addresses: addresses.es,
  chat: chat.es,
  console: agentConsole.es,
  home: home.es,
  invoices: invoices.es,
  notifications: notifications.es,
  ordering: ordering.es,
  orders: orders.es,
  points: points.es,
  referral: referral.es,
  shell: shell.es,
  stations: stations.es,
  ui: ui.es,
};
