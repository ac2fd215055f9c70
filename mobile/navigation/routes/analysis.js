export default { tabs: [], screens: [] };
