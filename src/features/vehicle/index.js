export { showVehicleSheet } from "./components/VehicleSheet.js";
