import createTemplate from '../server/test/global-setup';

export default () =>
  createTemplate({ provide: (_, folder) => void (process.env.TEMPLATE_FOLDER = folder) });
