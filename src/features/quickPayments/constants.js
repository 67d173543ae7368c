export const WALK_IN_NAME = "Walk-in";

export const DEFAULT_DESCRIPTION = "Services";
