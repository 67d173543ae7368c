export { default as savedItemApi } from "./api/savedItemApi.js";
export { default as SavedItemList } from "./components/SavedItemList.js";
export { default as SavedItemSheet } from "./components/SavedItemSheet.js";
