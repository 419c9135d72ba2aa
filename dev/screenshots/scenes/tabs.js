export default ['Actual', 'Agenda', 'Projects', 'Settings'].map((label) => ({
  name: `tabs-${label.toLowerCase()}`,
  prepare: ({ tap, getByText }) => tap(getByText(label)),
}));
