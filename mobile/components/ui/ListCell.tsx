/** A phone's lists use their default cell, which reports when it moves. */
export const ListCell = undefined;
