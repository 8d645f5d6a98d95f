import alarms from "./locales/en/alarms.json";
import banners from "./locales/en/banners.json";
import blocks from "./locales/en/blocks.json";
import commands from "./locales/en/commands.json";
import common from "./locales/en/common.json";
import delivery from "./locales/en/delivery.json";
import device from "./locales/en/device.json";
import docks from "./locales/en/docks.json";
import help from "./locales/en/help.json";
import home from "./locales/en/home.json";
import onboarding from "./locales/en/onboarding.json";
import passes from "./locales/en/passes.json";
import permissions from "./locales/en/permissions.json";
import refusals from "./locales/en/refusals.json";
import ringing from "./locales/en/ringing.json";
import selection from "./locales/en/selection.json";
import settings from "./locales/en/settings.json";
import sounds from "./locales/en/sounds.json";
import stats from "./locales/en/stats.json";
import tabs from "./locales/en/tabs.json";
import time from "./locales/en/time.json";
import timer from "./locales/en/timer.json";

export const englishTranslation = {
  alarms,
  banners,
  blocks,
  common,
  tabs,
  selection,
  commands,
  delivery,
  device,
  docks,
  help,
  home,
  onboarding,
  passes,
  permissions,
  refusals,
  ringing,
  settings,
  sounds,
  stats,
  time,
  timer,
};
