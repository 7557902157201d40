import * as alerts from "./resources/alerts";
import * as auth from "./resources/auth";
import * as banking from "./resources/banking";
import * as budget from "./resources/budget";
import * as cardLoan from "./resources/cardLoan";
import * as common from "./resources/common";
import * as contact from "./resources/contact";
import * as crops from "./resources/crops";
import * as fieldDetail from "./resources/fieldDetail";
import * as fieldImport from "./resources/fieldImport";
import * as fields from "./resources/fields";
import * as home from "./resources/home";
import * as imagery from "./resources/imagery";
import * as insurance from "./resources/insurance";
import * as loans from "./resources/loans";
import * as markets from "./resources/markets";
import * as merchants from "./resources/merchants";
import * as more from "./resources/more";
import * as news from "./resources/news";
import * as notes from "./resources/notes";
import * as privacy from "./resources/privacy";
import * as settings from "./resources/settings";
import * as sync from "./resources/sync";
import * as usefulInfo from "./resources/usefulInfo";
import * as weather from "./resources/weather";

export const resources = {
  tr: {
    translation: {
      alerts: alerts.tr,
      auth: auth.tr,
      banking: banking.tr,
      budget: budget.tr,
      cardLoan: cardLoan.tr,
      common: common.tr,
      contact: contact.tr,
      crops: crops.tr,
      fieldDetail: fieldDetail.tr,
      fieldImport: fieldImport.tr,
      fields: fields.tr,
      home: home.tr,
      imagery: imagery.tr,
      insurance: insurance.tr,
      loans: loans.tr,
      markets: markets.tr,
      merchants: merchants.tr,
      more: more.tr,
      news: news.tr,
      notes: notes.tr,
      privacy: privacy.tr,
      settings: settings.tr,
      sync: sync.tr,
      usefulInfo: usefulInfo.tr,
      weather: weather.tr,
    },
  },
  en: {
    translation: {
      alerts: alerts.en,
      auth: auth.en,
      banking: banking.en,
      budget: budget.en,
      cardLoan: cardLoan.en,
      common: common.en,
      contact: contact.en,
      crops: crops.en,
      fieldDetail: fieldDetail.en,
      fieldImport: fieldImport.en,
      fields: fields.en,
      home: home.en,
      imagery: imagery.en,
      insurance: insurance.en,
      loans: loans.en,
      markets: markets.en,
      merchants: merchants.en,
      more: more.en,
      news: news.en,
      notes: notes.en,
      privacy: privacy.en,
      settings: settings.en,
      sync: sync.en,
      usefulInfo: usefulInfo.en,
      weather: weather.en,
    },
  },
};
