export function createFakeWidget() {
  let latestSnapshot = { isSignedIn: false, tasks: [], taskCount: 0 };
  const widget = {
    updateCount: 0,
    async update(snapshot) {
      widget.updateCount += 1;
      latestSnapshot = snapshot;
    },
    getSnapshot: () => latestSnapshot,
  };
  return widget;
}
