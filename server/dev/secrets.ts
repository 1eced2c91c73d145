/** Public values for development and tests. A deployment sets its own. */
export const DEVELOPMENT_SECRETS = {
  PIN_PEPPER: 'watchpost-development-pin-pepper-value',
  INTEGRATION_API_KEY: 'watchpost-development-integration-key',
};
