// A Jest environment with a global setProcessTimeZone(name). A test cannot do this itself, because
// its process.env is a copy.
const { TestEnvironment } = require('jest-environment-node');

const ORIGINAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const setProcessTimeZone = (name) => {
    process.env.TZ = name;
};

module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.setProcessTimeZone = setProcessTimeZone;
    }

    async teardown() {
        setProcessTimeZone(ORIGINAL_TIME_ZONE);
        await super.teardown();
    }
};
