CREATE FUNCTION public.kind_key(space text, kind text) RETURNS text
    LANGUAGE sql IMMUTABLE
    AS $$ select space || '|' || kind $$;
CREATE FUNCTION public.row_key(space text, kind text, id text) RETURNS text
    LANGUAGE sql IMMUTABLE
    AS $$ select space || '|' || kind || '|' || id $$;
CREATE TABLE public.accounts (
    person uuid NOT NULL,
    email text,
    phone text,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT accounts_check CHECK (((email IS NOT NULL) OR (phone IS NOT NULL)))
);
CREATE TABLE public.commits (
    id uuid NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.config (
    only_row boolean DEFAULT true NOT NULL,
    tools_off text[] DEFAULT '{}'::text[] NOT NULL,
    CONSTRAINT config_only_row_check CHECK (only_row)
);
CREATE TABLE public.devices (
    id uuid NOT NULL,
    person uuid NOT NULL,
    name text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_seen_at timestamp with time zone NOT NULL
);
CREATE TABLE public.homes (
    id uuid NOT NULL,
    erased boolean DEFAULT false NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.outcomes (
    person uuid NOT NULL,
    command uuid NOT NULL,
    at timestamp with time zone NOT NULL,
    refusal text
);
CREATE TABLE public.rate_limits (
    key_hash bytea NOT NULL,
    uses integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.readers (
    home uuid NOT NULL,
    space text NOT NULL COLLATE pg_catalog."C",
    person uuid NOT NULL,
    via uuid NOT NULL,
    floor bigint NOT NULL
);
CREATE TABLE public.rows (
    home uuid NOT NULL,
    sort bigint NOT NULL,
    seq bigint NOT NULL,
    born bigint NOT NULL,
    space text NOT NULL COLLATE pg_catalog."C",
    kind text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    parent text NOT NULL COLLATE pg_catalog."C",
    data jsonb,
    sealed bytea
);
CREATE TABLE public.secret_check (
    is_only_row boolean DEFAULT true NOT NULL,
    value bytea NOT NULL,
    CONSTRAINT secret_check_is_only_row_check CHECK (is_only_row)
);
CREATE TABLE public.sign_in_codes (
    address_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.spaces (
    id text NOT NULL COLLATE pg_catalog."C",
    home uuid NOT NULL,
    head bigint NOT NULL,
    commit uuid NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE public.thread_keys (
    home uuid NOT NULL,
    space text NOT NULL COLLATE pg_catalog."C",
    parent text NOT NULL COLLATE pg_catalog."C",
    wrapped text NOT NULL
);
INSERT INTO public.accounts VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f', 'ana@example.com', NULL, '2027-01-09 08:27:49.979+00');
INSERT INTO public.accounts VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7', 'bo@example.com', NULL, '2027-01-09 08:27:50.134+00');
INSERT INTO public.commits VALUES ('917441fe-34c2-42fb-be19-87e9fc99faac', '2027-01-09 08:27:50.073+00');
INSERT INTO public.commits VALUES ('be0c4f48-4c34-4c6b-9aa0-842d8e6e54c1', '2027-01-09 08:27:50.168+00');
INSERT INTO public.commits VALUES ('e8c5b52e-974a-4542-8d7d-26901a7b3586', '2027-01-09 08:27:50.194+00');
INSERT INTO public.commits VALUES ('714a493d-8f6a-4c64-977b-097837c2f6b1', '2027-01-09 08:27:50.23+00');
INSERT INTO public.commits VALUES ('30b0563e-927a-4b6d-bf13-1d7bc3a54023', '2027-01-09 08:27:50.252+00');
INSERT INTO public.commits VALUES ('fb4a67bf-f031-4cbe-8d2c-9f02a6e1f66c', '2027-01-09 08:27:50.306+00');
INSERT INTO public.commits VALUES ('ac2d1618-6c44-4004-adfe-a3514d8cb43e', '2027-01-09 08:27:50.358+00');
INSERT INTO public.commits VALUES ('309b4fd2-2311-46c2-a2f6-622d1ebbb78f', '2027-01-09 08:27:50.372+00');
INSERT INTO public.config VALUES (true, '{}');
INSERT INTO public.devices VALUES ('4c38e107-f3d9-4a5b-af60-28862e1abb32', 'abcb6f9c-5896-404c-b558-d2c833a6f67f', 'Node', '2027-01-09 08:27:49.982+00', '2027-01-09 08:27:49.982+00');
INSERT INTO public.devices VALUES ('fc35b56e-2243-44af-b4bd-4d728e5a14dd', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7', 'Node', '2027-01-09 08:27:50.136+00', '2027-01-09 08:27:50.136+00');
INSERT INTO public.homes VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f', false);
INSERT INTO public.homes VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7', false);
INSERT INTO public.homes VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', false);
INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-09T08:27:49.583Z');
INSERT INTO public.kysely_migration VALUES ('002-sync', '2027-01-09T08:27:49.612Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.outcomes VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f', '72b6e2e9-d133-41e4-a0c1-9b74f49152dc', '2027-01-09 08:27:50.073+00', NULL);
INSERT INTO public.outcomes VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7', '8cc8da21-076a-439f-974f-6dbd299dedf5', '2027-01-09 08:27:50.168+00', NULL);
INSERT INTO public.outcomes VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f', '6bac78bf-e1be-4df0-b323-25a6bbcec273', '2027-01-09 08:27:50.194+00', NULL);
INSERT INTO public.outcomes VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f', '6b9f765b-2063-4c42-a23b-bdccd25d4bb2', '2027-01-09 08:27:50.23+00', NULL);
INSERT INTO public.outcomes VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7', 'ae579732-b0d7-4c36-be7b-f95256c5a482', '2027-01-09 08:27:50.252+00', NULL);
INSERT INTO public.outcomes VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7', '10bebedd-9402-440c-8951-054f6aa5bcfb', '2027-01-09 08:27:50.306+00', NULL);
INSERT INTO public.outcomes VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7', '165cf0e8-132b-45b5-8e32-c45cefc5178b', '2027-01-09 08:27:50.358+00', NULL);
INSERT INTO public.outcomes VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f', '639e032a-9d4d-47d7-b508-6c98b7cadc5d', '2027-01-09 08:27:50.372+00', NULL);
INSERT INTO public.rate_limits VALUES ('\xb586dde892089c70abdd54f2d7bf0a3b86b2aa2e4921d4a243f9fc82badeabce', 1, '2027-01-09 09:27:49.935+00');
INSERT INTO public.rate_limits VALUES ('\xeecd97a8ba6835aa7f1d5b7edea83a6c8d18069587eaf11cb0d70ea1cf860fac', 1, '2027-01-10 08:27:49.936+00');
INSERT INTO public.rate_limits VALUES ('\x94ce3241a9e16879396d0bd253cb154679071e0fa25864200d3987e3eee2bd68', 2, '2027-01-09 09:27:49.932+00');
INSERT INTO public.rate_limits VALUES ('\xa70a92ec49a51eb0cbada5d3833f856a1001450062d112f498e1431423562a94', 1, '2027-01-09 09:27:50.111+00');
INSERT INTO public.rate_limits VALUES ('\x7c582f05fd569a73edae5bc5376c03b90a77a894ac8b23deac064b90d9f78a5d', 1, '2027-01-10 08:27:50.111+00');
INSERT INTO public.readers VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f', 'abcb6f9c-5896-404c-b558-d2c833a6f67f/main', 'abcb6f9c-5896-404c-b558-d2c833a6f67f', 'abcb6f9c-5896-404c-b558-d2c833a6f67f', 0);
INSERT INTO public.readers VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7/main', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7', 0);
INSERT INTO public.readers VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'abcb6f9c-5896-404c-b558-d2c833a6f67f', '37f63d37-9628-4e4c-a405-2bbda3f2a812', 0);
INSERT INTO public.readers VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', '37f63d37-9628-4e4c-a405-2bbda3f2a812/chat', 'abcb6f9c-5896-404c-b558-d2c833a6f67f', '37f63d37-9628-4e4c-a405-2bbda3f2a812', 0);
INSERT INTO public.readers VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7', '37f63d37-9628-4e4c-a405-2bbda3f2a812', 0);
INSERT INTO public.readers VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', '37f63d37-9628-4e4c-a405-2bbda3f2a812/chat', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7', '37f63d37-9628-4e4c-a405-2bbda3f2a812', 0);
INSERT INTO public.rows VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f', 1, 1, 1, 'abcb6f9c-5896-404c-b558-d2c833a6f67f/main', 'profile', 'abcb6f9c-5896-404c-b558-d2c833a6f67f', '', '{"name": "Ana"}', NULL);
INSERT INTO public.rows VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7', 1, 1, 1, 'aa6838a3-22a9-4fc3-a4db-33372c97dac7/main', 'profile', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7', '', '{"name": "Bo"}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 1, 1, 1, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'group', '37f63d37-9628-4e4c-a405-2bbda3f2a812', '', '{"name": "Flat", "tools": ["chat", "calendar", "photos", "tasks", "lists", "expenses", "nearby", "draws"], "deleted": null, "purpose": "friends", "createdAt": 1799483270183, "createdBy": "abcb6f9c-5896-404c-b558-d2c833a6f67f", "needsApproval": false, "membersCanInvite": false}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 2, 2, 2, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'member', 'abcb6f9c-5896-404c-b558-d2c833a6f67f', '', '{"name": "Ana", "role": "admin", "status": "active", "personId": "abcb6f9c-5896-404c-b558-d2c833a6f67f", "chatFloor": 0, "joinedSeq": 0, "withHistory": true}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 3, 3, 3, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'chat', '37f63d37-9628-4e4c-a405-2bbda3f2a812', '', '{"name": null}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 4, 4, 4, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'invite', 'a773c0f2-8284-4634-be29-b08b2fb07126', '', '{"createdBy": "abcb6f9c-5896-404c-b558-d2c833a6f67f", "expiresAt": 1800088070224, "withHistory": false}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 5, 5, 5, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'member', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7', '', '{"name": "Bo", "role": "member", "status": "active", "personId": "aa6838a3-22a9-4fc3-a4db-33372c97dac7", "chatFloor": 0, "joinedSeq": 4, "withHistory": false}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 6, 6, 6, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'readMarker', '37f63d37-9628-4e4c-a405-2bbda3f2a812/aa6838a3-22a9-4fc3-a4db-33372c97dac7', '37f63d37-9628-4e4c-a405-2bbda3f2a812', '{"upTo": 1, "personId": "aa6838a3-22a9-4fc3-a4db-33372c97dac7"}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 1, 1, 1, '37f63d37-9628-4e4c-a405-2bbda3f2a812/chat', 'message', 'ae579732-b0d7-4c36-be7b-f95256c5a482/joined', '37f63d37-9628-4e4c-a405-2bbda3f2a812', NULL, '\x31ad61621f06948f294fb6e3e15fc6e2274475da832670cc51f6307a68a0ddb055b8b47ed8f029207db7f6cb5d587e323efd1e8634f2b22723f3fc505a8b27cd18ae855868d3f6459fcdd85324d29b058254c224f5eeef9af2266d394f174a2b49053950ba0256b26d903e5402bd5ded61124fae7e648d3bd905f89031def699e97be765f8ada81b08454d05c4b586879a5beffc5c448e285873b15dd8e966e42b05eaf9bb05bc9d26589cc57d738ef0037fd9aee8541dd0f7');
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 2, 2, 2, '37f63d37-9628-4e4c-a405-2bbda3f2a812/chat', 'message', 'bc596073-23f4-41f7-b529-247e538310f5', '37f63d37-9628-4e4c-a405-2bbda3f2a812', NULL, '\x69d0bb4be797b6d7b952c39a22b1ac4ab9d18b066d4609bc3eadd596a52b96c35a686849bee0c7b16d61b13064cf61f2a93b890bad2458eadbb818b37c329b7e4d11e62db87aae6205b1fc10b3ed4799e618bd2088b35f539d6f601f9995c51379acee285b5d9ed862c06ef7f3f13ecca972e191015c86ef7904539b76eaab5f2987118d04');
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 7, 7, 7, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'event', '6a327fc7-c315-42d9-b3a2-58bc66b147f3', '', '{"time": {"end": null, "zone": "Europe/Amsterdam", "start": "2027-07-06T19:00"}, "title": "Dinner", "cancelled": false, "placeName": "", "description": "", "organiserId": "aa6838a3-22a9-4fc3-a4db-33372c97dac7", "firstOccurrence": "2027-07-06"}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 8, 8, 8, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'rsvp', '6a327fc7-c315-42d9-b3a2-58bc66b147f3/2027-07-06/aa6838a3-22a9-4fc3-a4db-33372c97dac7', '6a327fc7-c315-42d9-b3a2-58bc66b147f3', '{"answer": "going", "personId": "aa6838a3-22a9-4fc3-a4db-33372c97dac7", "occurrence": "2027-07-06"}', NULL);
INSERT INTO public.rows VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', 9, 9, 9, '37f63d37-9628-4e4c-a405-2bbda3f2a812/main', 'invite', '57334c1f-ab8e-4207-bc93-c730b49f5c00', '', '{"createdBy": "abcb6f9c-5896-404c-b558-d2c833a6f67f", "expiresAt": 1800088070368, "withHistory": false}', NULL);
INSERT INTO public.secret_check VALUES (true, '\xa13ba87e9e92c20df96db2f5af787ef5b9a7b5ebe09682f0fcd7e0abd86e626d');
INSERT INTO public.spaces VALUES ('abcb6f9c-5896-404c-b558-d2c833a6f67f/main', 'abcb6f9c-5896-404c-b558-d2c833a6f67f', 1, '917441fe-34c2-42fb-be19-87e9fc99faac');
INSERT INTO public.spaces VALUES ('aa6838a3-22a9-4fc3-a4db-33372c97dac7/main', 'aa6838a3-22a9-4fc3-a4db-33372c97dac7', 1, 'be0c4f48-4c34-4c6b-9aa0-842d8e6e54c1');
INSERT INTO public.spaces VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812/chat', '37f63d37-9628-4e4c-a405-2bbda3f2a812', 2, 'fb4a67bf-f031-4cbe-8d2c-9f02a6e1f66c');
INSERT INTO public.spaces VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812/main', '37f63d37-9628-4e4c-a405-2bbda3f2a812', 9, '309b4fd2-2311-46c2-a2f6-622d1ebbb78f');
INSERT INTO public.thread_keys VALUES ('37f63d37-9628-4e4c-a405-2bbda3f2a812', '37f63d37-9628-4e4c-a405-2bbda3f2a812/chat', '37f63d37-9628-4e4c-a405-2bbda3f2a812', 'LiSzFhfY8WgFpW5vsWYFjDtLsCqerddJBEw3783QtHgrceQMy/0y85KW7aSFk5ZV/WCVA81fiXYNAnmr');
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_key UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (person);
ALTER TABLE ONLY public.commits
    ADD CONSTRAINT commits_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.config
    ADD CONSTRAINT config_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.homes
    ADD CONSTRAINT homes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.outcomes
    ADD CONSTRAINT outcomes_pkey PRIMARY KEY (person, command);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.readers
    ADD CONSTRAINT readers_pkey PRIMARY KEY (space, person, via);
ALTER TABLE ONLY public.secret_check
    ADD CONSTRAINT secret_check_pkey PRIMARY KEY (is_only_row);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (address_hash);
ALTER TABLE ONLY public.spaces
    ADD CONSTRAINT spaces_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.thread_keys
    ADD CONSTRAINT thread_keys_pkey PRIMARY KEY (space, parent);
CREATE INDEX devices_person_idx ON public.devices USING btree (person);
CREATE INDEX outcomes_at_idx ON public.outcomes USING brin (at);
CREATE INDEX readers_person_idx ON public.readers USING btree (person);
CREATE INDEX readers_via_idx ON public.readers USING btree (via);
CREATE INDEX rows_by_change ON public.rows USING btree (space, seq);
CREATE UNIQUE INDEX rows_by_id ON public.rows USING btree (public.row_key(space, kind, id));
CREATE INDEX rows_by_thread ON public.rows USING btree (public.kind_key(space, kind), parent, sort, id);
CREATE INDEX spaces_home_idx ON public.spaces USING btree (home);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_person_fkey FOREIGN KEY (person) REFERENCES public.accounts(person) ON DELETE CASCADE;
