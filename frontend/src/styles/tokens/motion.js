export const durations = {short: 160, medium: 240};
