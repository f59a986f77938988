import { AppModule } from './app.module.js';
import { loadConfig } from './config/config.js';
import { createApplication } from './createApplication.js';

const config = loadConfig(process.env);
const application = await createApplication(AppModule.register(config));
application.enableShutdownHooks();
await application.listen(config.PORT, config.HOST);
