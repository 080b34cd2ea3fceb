// The package's per-icon paths point at declaration files that it does not ship.
declare module '@tabler/icons-react-native/*' {
  const icon: import('@tabler/icons-react-native').Icon;
  export default icon;
}
