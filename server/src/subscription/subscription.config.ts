export const subscriptionVariables = {};
