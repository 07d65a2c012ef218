const { unexpectedErrors } = require('../dev/standIns/errors');

afterEach(() => {
  const errors = unexpectedErrors.splice(0);
  if (errors.length > 0) throw errors[0];
});
