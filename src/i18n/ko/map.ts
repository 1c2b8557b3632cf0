export default {credit: '© OpenStreetMap'};
