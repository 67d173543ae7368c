import { Platform } from "react-native";
import appState from "./appState.js";
import authenticator from "./authenticator.js";
import backButton from "./backButton.js";
import backgroundTasks from "./backgroundTasks.js";
import billing from "./billing.js";
import bundledAssets from "./bundledAssets.js";
import calendar from "./calendar.js";
import clock from "./clock.js";
import crypto from "./crypto.js";
import DateTimePicker from "./DateTimePicker.js";
import documentPicker from "./documentPicker.js";
import externalStorage from "./externalStorage.js";
import fileStore from "./fileStore.js";
import HtmlPreview from "./HtmlPreview.js";
import imagePicker from "./imagePicker.js";
import imageProcessor from "./imageProcessor.js";
import keepAwake from "./keepAwake.js";
import keyValueStore from "./keyValueStore.js";
import linking from "./linking.js";
import locale from "./locale.js";
import location from "./location.js";
import notifications from "./notifications.js";
import pdfPrinter from "./pdfPrinter.js";
import shareSheet from "./shareSheet.js";
import SheetTextInput from "./SheetTextInput.js";
import sqlite from "./sqlite.js";
import taskSwitcher from "./taskSwitcher.js";
import Viewfinder from "./Viewfinder.js";

/** Every adapter for the phone. An adapter holds no business rule. */
const deviceServices = {
  platform: Platform.OS,
  appState,
  authenticator,
  backButton,
  backgroundTasks,
  billing,
  bundledAssets,
  calendar,
  clock,
  crypto,
  DateTimePicker,
  documentPicker,
  externalStorage,
  fileStore,
  HtmlPreview,
  imagePicker,
  imageProcessor,
  keepAwake,
  keyValueStore,
  linking,
  locale,
  location,
  notifications,
  pdfPrinter,
  shareSheet,
  SheetTextInput,
  sqlite,
  taskSwitcher,
  Viewfinder,
};

export default deviceServices;
