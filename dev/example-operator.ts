/** The operator that the legal texts name in development and tests. */
export const EXAMPLE_OPERATOR = {
  name: 'Ejemplo, S.A. de C.V.',
  address: 'Calle Ejemplo 1, Ciudad de México',
  supportEmail: 'ayuda@triada.example',
};
