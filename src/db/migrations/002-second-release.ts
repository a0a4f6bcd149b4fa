export const secondRelease = `
ALTER TABLE scheduledAlerts RENAME TO oldAlerts;
-- The alert is null while it is not known whether the system has it.
CREATE TABLE scheduledAlerts (id TEXT PRIMARY KEY, alert TEXT) STRICT;
INSERT INTO scheduledAlerts SELECT id, NULL FROM oldAlerts;
DROP TABLE oldAlerts;

ALTER TABLE photos ADD COLUMN fingerprint TEXT;
`;
