import ROUTES from "../routes/routeNames.js";

// iOS's swipe to go back would take over drawing and paging.
const CANVAS_OPTIONS = { gestureEnabled: false, animation: "fade" };

// On iOS, a rightward stroke would otherwise be the swipe that goes back.
const SIGNATURE_OPTIONS = { gestureEnabled: false, animation: "slide_from_bottom" };

// Stack.Screen props by route name. getComponent loads a screen on first use.
const STACK_ROUTES = {
  [ROUTES.CLIENTS]: { getComponent: () => require("../app/clients/ClientsScreen.js").default },
  [ROUTES.CLIENT_DETAIL]: {
    getComponent: () => require("../app/clients/ClientDetailScreen.js").default,
  },
  [ROUTES.CLIENT_FORM]: {
    getComponent: () => require("../app/clients/ClientFormScreen.js").default,
  },
  [ROUTES.CLIENT_IMPORT]: {
    getComponent: () => require("../app/clients/ClientImportScreen.js").default,
  },

  [ROUTES.DOCUMENT_PREVIEW]: {
    getComponent: () => require("../app/documents/DocumentPreviewScreen.js").default,
  },
  [ROUTES.PDF_THEME_SETTINGS]: {
    getComponent: () => require("../app/documents/PdfThemeSettingsScreen.js").default,
  },

  [ROUTES.ESTIMATE_DETAIL]: {
    getComponent: () => require("../app/estimates/EstimateDetailScreen.js").default,
  },
  [ROUTES.ESTIMATE_EDITOR]: {
    getComponent: () => require("../app/estimates/EstimateEditorScreen.js").default,
  },
  [ROUTES.ESTIMATE_LIST]: {
    getComponent: () => require("../app/estimates/EstimateListScreen.js").default,
  },

  [ROUTES.EXPENSE_FORM]: {
    getComponent: () => require("../app/expenses/ExpenseFormScreen.js").default,
  },

  [ROUTES.JOB_PROFITS]: {
    getComponent: () => require("../app/insights/JobProfitsScreen.js").default,
  },
  [ROUTES.TAX_EXPORT]: {
    getComponent: () => require("../app/insights/TaxExportScreen.js").default,
  },

  [ROUTES.INVOICE_DETAIL]: {
    getComponent: () => require("../app/invoices/InvoiceDetailScreen.js").default,
  },
  [ROUTES.INVOICE_EDITOR]: {
    getComponent: () => require("../app/invoices/InvoiceEditorScreen.js").default,
  },
  [ROUTES.INVOICE_LIST]: {
    getComponent: () => require("../app/invoices/InvoiceListScreen.js").default,
  },
  [ROUTES.PAYMENT_DETAIL]: {
    getComponent: () => require("../app/invoices/PaymentDetailScreen.js").default,
  },
  [ROUTES.RECEIVABLES]: {
    getComponent: () => require("../app/money/ReceivablesScreen.js").default,
  },
  [ROUTES.STATEMENT]: { getComponent: () => require("../app/money/StatementScreen.js").default },
  [ROUTES.JOB_BILLING]: {
    getComponent: () => require("../app/invoices/JobBillingScreen.js").default,
  },

  [ROUTES.JOB_DETAIL]: { getComponent: () => require("../app/jobs/JobDetailScreen.js").default },
  [ROUTES.JOB_LIST]: { getComponent: () => require("../app/jobs/JobListScreen.js").default },
  [ROUTES.TEMPLATES]: { getComponent: () => require("../app/jobs/TemplatesScreen.js").default },
  [ROUTES.TEMPLATE_EDITOR]: {
    getComponent: () => require("../app/jobs/TemplateEditorScreen.js").default,
  },

  [ROUTES.BUSINESS_PROFILE]: {
    getComponent: () => require("../app/more/BusinessProfileScreen.js").default,
  },
  [ROUTES.INVOICE_SETTINGS]: {
    getComponent: () => require("../app/more/InvoiceSettingsScreen.js").default,
  },
  [ROUTES.SAVED_ITEMS]: {
    getComponent: () => require("../app/more/SavedItemsScreen.js").default,
  },
  [ROUTES.REMINDER_SETTINGS]: {
    getComponent: () => require("../app/more/ReminderSettingsScreen.js").default,
  },
  [ROUTES.BACKUP]: { getComponent: () => require("../app/more/BackupScreen.js").default },
  [ROUTES.STORAGE]: { getComponent: () => require("../app/more/StorageScreen.js").default },
  [ROUTES.RECOVERED_PHOTOS]: {
    getComponent: () => require("../app/more/RecoveredPhotosScreen.js").default,
  },
  [ROUTES.PLAN]: { getComponent: () => require("../app/more/PlanScreen.js").default },
  [ROUTES.ABOUT]: { getComponent: () => require("../app/more/AboutScreen.js").default },
  [ROUTES.LICENSES]: { getComponent: () => require("../app/more/LicensesScreen.js").default },

  [ROUTES.JOB_PHOTOS]: {
    getComponent: () => require("../app/photos/JobPhotosScreen.js").default,
  },
  [ROUTES.CAMERA]: {
    getComponent: () => require("../app/photos/CameraScreen.js").default,
    options: CANVAS_OPTIONS,
  },
  [ROUTES.PHOTO_PAIR]: {
    getComponent: () => require("../app/photos/PhotoPairScreen.js").default,
  },
  [ROUTES.PHOTO_VIEWER]: {
    getComponent: () => require("../app/photos/PhotoViewerScreen.js").default,
    options: CANVAS_OPTIONS,
  },
  [ROUTES.PHOTO_MARKUP]: {
    getComponent: () => require("../app/photos/PhotoMarkupScreen.js").default,
    options: CANVAS_OPTIONS,
  },

  [ROUTES.MULTI_DATE_JOB_FORM]: {
    getComponent: () => require("../app/schedule/MultiDateJobFormScreen.js").default,
  },
  [ROUTES.TIME_OFF]: { getComponent: () => require("../app/schedule/TimeOffScreen.js").default },
  [ROUTES.MESSAGE_TEMPLATES]: {
    getComponent: () => require("../app/schedule/MessageTemplatesScreen.js").default,
  },
  [ROUTES.PROPERTY_DETAIL]: {
    getComponent: () => require("../app/properties/PropertyDetailScreen.js").default,
  },
  [ROUTES.PROPERTY_FORM]: {
    getComponent: () => require("../app/properties/PropertyFormScreen.js").default,
  },
  [ROUTES.CALENDAR_FEED]: {
    getComponent: () => require("../app/properties/CalendarFeedScreen.js").default,
  },
  [ROUTES.JOB_FORM]: { getComponent: () => require("../app/schedule/JobFormScreen.js").default },

  [ROUTES.SEARCH]: { getComponent: () => require("../app/search/SearchScreen.js").default },

  [ROUTES.ESTIMATE_SIGNATURE]: {
    getComponent: () => require("../app/estimates/EstimateSignatureScreen.js").default,
    options: SIGNATURE_OPTIONS,
  },
  [ROUTES.JOB_SIGN_OFF]: {
    getComponent: () => require("../app/jobs/JobSignOffScreen.js").default,
    options: SIGNATURE_OPTIONS,
  },

  [ROUTES.TRIP_TRACKER]: {
    getComponent: () => require("../app/trips/TripTrackerScreen.js").default,
  },
  [ROUTES.TRIP_FORM]: { getComponent: () => require("../app/trips/TripFormScreen.js").default },
  [ROUTES.MISSING_TRIPS]: {
    getComponent: () => require("../app/trips/MissingTripsScreen.js").default,
  },
  [ROUTES.MILEAGE_RATES]: {
    getComponent: () => require("../app/trips/MileageRatesScreen.js").default,
  },
};

export default STACK_ROUTES;
