/** Opens only the scripted backend, which holds nothing but sample data. */
export const TEST_TOKEN = "panehop-test-token";
