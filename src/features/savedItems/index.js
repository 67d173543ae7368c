export { default as savedItemApi } from "./api/savedItemApi.js";
export { default as SavedItemList } from "./components/SavedItemList.js";
export { default as SavedItemSheet } from "./components/SavedItemSheet.js";
export { default as UnitField } from "./components/UnitField.js";
export { default as UnitPriceField } from "./components/UnitPriceField.js";
