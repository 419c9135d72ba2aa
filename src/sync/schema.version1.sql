-- A database as version 1 of the schema wrote it. Installed apps hold such files, so it never changes.
CREATE TABLE records (account_id TEXT NOT NULL, entity_id TEXT NOT NULL, entity_type TEXT NOT NULL, record TEXT NOT NULL, PRIMARY KEY (account_id, entity_id));
CREATE TABLE edit_queue (sequence INTEGER PRIMARY KEY, account_id TEXT NOT NULL, edit_id TEXT NOT NULL UNIQUE, edit TEXT NOT NULL);
CREATE TABLE sync_states (account_id TEXT PRIMARY KEY, sync_state TEXT NOT NULL);
CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO records VALUES ('user-1', 'user-1', 'user', '{"id":"user-1","email":"planner@thenly.example","createdAt":"2027-01-10T08:00:00.000Z","trialStartedAt":"2027-01-10T08:00:00.000Z","purchased":true,"purchaseId":"purchase-1","reminderLeadMinutes":30}');
INSERT INTO records VALUES ('user-1', 'project-1', 'project', '{"id":"project-1","ownerId":"user-1","name":"Kitchen","color":"#3366FF","createdAt":"2027-01-10T08:01:00.000Z","updatedAt":"2027-01-10T08:01:00.000Z"}');
INSERT INTO records VALUES ('user-1', 'task-1', 'task', '{"id":"task-1","projectId":"project-1","title":"Measure","notes":"","color":null,"tagIds":[],"dueAt":null,"startAt":null,"status":"open","delegated":false,"delegatedTo":null,"placeId":null,"recurrence":null,"completedAt":null,"position":null,"sortIndex":1,"createdAt":"2027-01-10T08:02:00.000Z","updatedAt":"2027-01-10T08:02:00.000Z"}');
INSERT INTO edit_queue VALUES (1, 'user-1', 'edit-b', '{"id":"edit-b","entityType":"task","entityId":"task-1","operation":"update","fields":{"title":"Measure the wall"},"timestamp":1799568200000}');
INSERT INTO edit_queue VALUES (2, 'user-1', 'edit-a', '{"id":"edit-a","entityType":"task","entityId":"task-1","operation":"update","fields":{"title":"Measure the walls 📐"},"timestamp":1799568300000}');
INSERT INTO sync_states VALUES ('user-1', '{"cursor":7,"lastSyncedAt":1799568130000,"clock":{"offset":120,"latestTime":1799568300000}}');
INSERT INTO device_state VALUES ('accountId', '"user-1"');
INSERT INTO device_state VALUES ('hasOfferedNotifications', 'true');
PRAGMA user_version = 1;
