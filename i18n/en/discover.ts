export const discover = {
  emptyTitle: "No open events near you",
};
