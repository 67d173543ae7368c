export { default as BookingForm } from "./components/form/BookingForm.js";
export { default as submitBookingEdit } from "./components/form/submitBookingEdit.js";
export { buildCopiedBooking, buildNewBooking } from "./lib/formDefaults.js";
