-- A database as release 1.0.0 left it, from pg_dump --inserts. Never edit it.
CREATE TABLE public.accounts (
    account_id uuid DEFAULT gen_random_uuid() NOT NULL,
    provider_id text NOT NULL,
    subscriber_id text NOT NULL,
    doc_hash bytea NOT NULL,
    password_hash text,
    password_verified_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deletion_requested_at timestamp with time zone
);
CREATE TABLE public.attachments (
    attachment_id text DEFAULT gen_random_uuid() NOT NULL,
    ticket_id text NOT NULL,
    message_id text NOT NULL,
    "position" smallint NOT NULL,
    file_name text NOT NULL,
    source_path text,
    mime_type text,
    bytes bytea,
    thumbnail bytea
);
ALTER TABLE ONLY public.attachments ALTER COLUMN bytes SET STORAGE EXTERNAL;
CREATE TABLE public.connection_states (
    link_id bigint NOT NULL,
    online boolean NOT NULL,
    since timestamp with time zone NOT NULL,
    observed_at timestamp with time zone NOT NULL,
    announced_online boolean NOT NULL
);
CREATE TABLE public.contract_links (
    link_id bigint NOT NULL,
    account_id uuid NOT NULL,
    provider_id text NOT NULL,
    contract_id text NOT NULL,
    lost_at timestamp with time zone
);
ALTER TABLE public.contract_links ALTER COLUMN link_id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.contract_links_link_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.subscriber_index (
    provider_id text NOT NULL,
    subscriber_id text NOT NULL,
    doc_hash bytea,
    other_doc_hash bytea,
    salt text NOT NULL,
    contract_ids text[] NOT NULL,
    changed_at timestamp with time zone NOT NULL,
    password_changed_at timestamp with time zone
);
CREATE VIEW public.held_links AS
 SELECT link.link_id,
    link.account_id,
    link.provider_id,
    link.contract_id,
    link.lost_at
   FROM ((public.contract_links link
     JOIN public.accounts account USING (account_id))
     JOIN public.subscriber_index subscriber ON (((subscriber.provider_id = account.provider_id) AND (subscriber.subscriber_id = account.subscriber_id))))
  WHERE ((account.deletion_requested_at IS NULL) AND ((account.doc_hash = subscriber.doc_hash) OR (account.doc_hash = subscriber.other_doc_hash)) AND (link.contract_id = ANY (subscriber.contract_ids)));
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.providers (
    provider_id text NOT NULL,
    name text NOT NULL,
    logo_url text,
    api_base text NOT NULL,
    supports_network_config boolean NOT NULL,
    sealed_api_token bytea NOT NULL,
    sealed_webhook_secret bytea NOT NULL,
    speed_test jsonb NOT NULL,
    support_phone text NOT NULL,
    payee_name text,
    enabled boolean NOT NULL,
    synced_at timestamp with time zone
);
CREATE TABLE public.push_installs (
    install_id bigint NOT NULL,
    token_hash text NOT NULL,
    device_id text NOT NULL,
    last_sequence integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.push_installs ALTER COLUMN install_id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.push_installs_install_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.push_messages (
    install_id bigint NOT NULL,
    sequence integer NOT NULL,
    link_id bigint NOT NULL,
    silent boolean NOT NULL,
    content jsonb NOT NULL,
    sent_at timestamp with time zone NOT NULL
);
CREATE TABLE public.push_registrations (
    install_id bigint NOT NULL,
    link_id bigint NOT NULL,
    session_id bigint NOT NULL,
    categories jsonb NOT NULL
);
CREATE TABLE public.sessions (
    session_id bigint NOT NULL,
    token_hash text NOT NULL,
    link_id bigint NOT NULL,
    device_id text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    renewable boolean NOT NULL
);
ALTER TABLE public.sessions ALTER COLUMN session_id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.sessions_session_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sign_in_attempts (
    attempt_id bigint NOT NULL,
    doc_hash bytea NOT NULL,
    provider_id text NOT NULL,
    attempted_at timestamp with time zone NOT NULL,
    failed boolean DEFAULT false NOT NULL,
    locked_until timestamp with time zone
);
ALTER TABLE public.sign_in_attempts ALTER COLUMN attempt_id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.sign_in_attempts_attempt_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.stored_copies (
    link_id bigint NOT NULL,
    resource text NOT NULL,
    body json NOT NULL,
    digest text NOT NULL,
    fetched_at timestamp with time zone NOT NULL,
    fingerprint json
);
CREATE TABLE public.ticket_messages (
    ticket_id text NOT NULL,
    message_id text DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    author text NOT NULL,
    body text NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    unread boolean DEFAULT false NOT NULL,
    delivery text,
    idempotency_key text,
    content_digest text,
    CONSTRAINT ticket_messages_author_check CHECK ((author = ANY (ARRAY['subscriber'::text, 'agent'::text]))),
    CONSTRAINT ticket_messages_delivery_check CHECK ((delivery = ANY (ARRAY['pending'::text, 'delivered'::text, 'refused'::text])))
);
ALTER TABLE public.ticket_messages ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ticket_messages_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE SEQUENCE public.ticket_protocols
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.tickets (
    ticket_id text DEFAULT gen_random_uuid() NOT NULL,
    link_id bigint NOT NULL,
    protocol text NOT NULL,
    subject text NOT NULL,
    invoice_id text,
    created_at timestamp with time zone NOT NULL,
    closed_at timestamp with time zone,
    delivering_until timestamp with time zone
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.accounts VALUES ('e66aff1b-fafa-4a72-b783-bb4b19fec7c5', 'vale-net', 's1190', '\x3323146fecad76dbd74d40c715676c643a93fa0f30c03fd862941d3aee41c699', '$2b$10$IdXh9EOy5j.TkE2OXroicO4CR5fwhinlSh7uqWfSUSClpWKnUC3gK', '2027-01-07 23:14:19.077+00', '2027-01-07 23:14:19.077+00', NULL);
INSERT INTO public.attachments VALUES ('a4098aa3-a50a-4bd9-8625-eec0a39e11c7', '9ebc1ef1-c98f-4466-a279-24806e587a46', 'f235fa8c-4c9f-40e3-873e-3e08515a97ee', 0, 'comprovante.pdf', NULL, 'application/pdf', '\x255044462d312e340a2525454f460a', NULL);
INSERT INTO public.connection_states VALUES (1, true, '1970-01-01 00:00:00+00', '2027-01-07 23:14:19.361+00', true);
INSERT INTO public.contract_links OVERRIDING SYSTEM VALUE VALUES (1, 'e66aff1b-fafa-4a72-b783-bb4b19fec7c5', 'vale-net', '1190', NULL);
INSERT INTO public.migrations VALUES (1, '0001_directory', '2027-01-07 23:14:15.772107');
INSERT INTO public.migrations VALUES (2, '0002_accounts', '2027-01-07 23:14:15.772107');
INSERT INTO public.migrations VALUES (3, '0003_stored_copies', '2027-01-07 23:14:15.772107');
INSERT INTO public.migrations VALUES (4, '0004_push', '2027-01-07 23:14:15.772107');
INSERT INTO public.migrations VALUES (5, '0005_tickets', '2027-01-07 23:14:15.772107');
INSERT INTO public.migrations VALUES (6, '0006_connection', '2027-01-07 23:14:15.772107');
INSERT INTO public.providers VALUES ('serra-azul', 'Serra Azul Fibra', 'http://127.0.0.1:3001/logos/serra-azul.png', 'http://127.0.0.1:3001/platforms/serra-azul', true, '\x725f6f1a467ec458131e07cdc571c92cc54408fc4e59481780c6a78a6259cbf4ee8085237227d7495b387a4159db03dd9184bf63140c3b28', '\xc0c4334c5d97a22bc92e42495621184e1e302226fb28f6d20e6f97dbbecdc6142304324ecf3ca98f951155c466bd94d7294d1d31fa03f353b9bc07ae9a4c57848865d2d07639a56a366fa2bf091e245642a5342784ef', '{"name": "Rede de Teste Local", "uploadUrl": "http://127.0.0.1:3001/speed/up", "downloadUrl": "http://127.0.0.1:3001/speed/down?bytes={bytes}"}', '0800 000 0101', 'Serra Azul Telecom Ltda', true, '2027-01-07 23:14:16.298+00');
INSERT INTO public.providers VALUES ('vale-net', 'Vale Net', 'http://127.0.0.1:3001/logos/vale-net.png', 'http://127.0.0.1:3001/platforms/vale-net', false, '\x0eb73697f50d8704af76cc20ff48fd8be249196e9826ff8e263a3a80735dacdeb5178bd3699e7b31d8dff96552ca2d7af1524eaffc77', '\x0fe0fe4697083c5f3597008797b3c6f5d8f6571af0b446157fe84eb14b02731112fd8313029d38e82dbcb723c5bd610213a09d0287ffd23fd84e7189f8fa67d92771ce5f96539a115c61f1e63adc7d54691a', '{"name": "Rede de Teste Local", "uploadUrl": "http://127.0.0.1:3001/speed/up", "downloadUrl": "http://127.0.0.1:3001/speed/down?bytes={bytes}"}', '0800 000 0202', 'Vale Net Comunicações ME', true, '2027-01-07 23:14:16.39+00');
INSERT INTO public.push_installs OVERRIDING SYSTEM VALUE VALUES (1, 'AkdHtY-rzj-PPZ-s4w22VIp-Kdo6PBPZlT9sV2Olf7U', '5f229b69-8735-4460-b41b-1213ff1d1fb9', 1, '2027-01-07 23:14:19.393+00');
INSERT INTO public.push_messages VALUES (1, 1, 1, false, '{"kind": "ticket_replied", "category": "ticket", "ticketId": "9ebc1ef1-c98f-4466-a279-24806e587a46", "contractId": "1190", "providerId": "vale-net"}', '2027-01-07 23:14:21.999+00');
INSERT INTO public.push_registrations VALUES (1, 1, 1, '{"due": true, "ticket": true, "invoice": true, "connection": false}');
INSERT INTO public.sessions OVERRIDING SYSTEM VALUE VALUES (1, 'X3mAi5hX3EsG7VAoMNB_fP8ffC9rTdGpYinhHkpBb7E', 1, '5f229b69-8735-4460-b41b-1213ff1d1fb9', '2027-01-07 23:14:19.077+00', '2027-04-07 23:14:19.077+00', true);
INSERT INTO public.stored_copies VALUES (1, 'contract', '{"contractId":"1190","customerName":"Helena Duarte","planName":"Rádio 50 Mega","planDownMbps":50,"address":"Sítio Boa Vista","state":"active","trustUnlock":null,"outage":null}', 'BqUK58iCXHOrcREOqxRMSNMgikTb5LzxrMZBQw2jGz4', '2027-01-07 23:14:19.185+00');
INSERT INTO public.stored_copies VALUES (1, 'invoices', '{"invoices":[{"invoiceId":"1190-5","contractId":"1190","referenceMonth":"2027-01","amountCents":7999,"amountDueCents":7999,"dueDate":"2027-01-31","status":"open","paidAt":null,"paidCents":null,"items":[{"description":"Rádio 50 Mega","amountCents":7999}],"pixCode":null,"pixExpiresAt":null,"boletoLine":"00093170331703170317003170119055417080000007999","pdfUrl":"/invoices/1190-5/slip"},{"invoiceId":"1190-4","contractId":"1190","referenceMonth":"2026-12","amountCents":7999,"amountDueCents":8178,"dueDate":"2026-12-31","status":"open","paidAt":null,"paidCents":null,"items":[{"description":"Rádio 50 Mega","amountCents":7999}],"pixCode":null,"pixExpiresAt":null,"boletoLine":"00093170331703170317003170119048916770000007999","pdfUrl":"/invoices/1190-4/slip"},{"invoiceId":"1190-3","contractId":"1190","referenceMonth":"2026-11","amountCents":5999,"amountDueCents":null,"dueDate":"2026-11-30","status":"paid","paidAt":"2026-11-29T10:24:00-03:00","paidCents":5999,"items":[{"description":"Rádio 50 Mega","amountCents":7999},{"description":"Desconto de boas-vindas","amountCents":-2000}],"pixCode":null,"pixExpiresAt":null,"boletoLine":null,"pdfUrl":"/invoices/1190-3/slip"},{"invoiceId":"1190-2","contractId":"1190","referenceMonth":"2026-10","amountCents":5999,"amountDueCents":null,"dueDate":"2026-10-31","status":"paid","paidAt":"2026-10-30T10:24:00-03:00","paidCents":5999,"items":[{"description":"Rádio 50 Mega","amountCents":7999},{"description":"Desconto de boas-vindas","amountCents":-2000}],"pixCode":null,"pixExpiresAt":null,"boletoLine":null,"pdfUrl":"/invoices/1190-2/slip"},{"invoiceId":"1190-1","contractId":"1190","referenceMonth":"2026-09","amountCents":5999,"amountDueCents":null,"dueDate":"2026-09-30","status":"paid","paidAt":"2026-09-29T10:24:00-03:00","paidCents":5999,"items":[{"description":"Rádio 50 Mega","amountCents":7999},{"description":"Desconto de boas-vindas","amountCents":-2000}],"pixCode":null,"pixExpiresAt":null,"boletoLine":null,"pdfUrl":"/invoices/1190-1/slip"}],"incomplete":false}', '3a4511hca9LKNZ_tEv1iY_TiaxZqc7mrY4XPWttATlc', '2027-01-07 23:14:19.384+00');
INSERT INTO public.stored_copies VALUES (1, 'declarations', '{"declarations":[{"declarationId":"1190-d1","contractId":"1190","periodStart":"2026-11-11T08:10:00-03:00","periodEnd":"2026-11-12T16:45:00-03:00","issuedAt":"2026-11-13","pdfUrl":"/declarations/1190-d1/pdf"}],"incomplete":false}', 'W8BeRJI1iYeS8ig4vd52WZ8D4haqXbZglUEo3w3HoyQ', '2027-01-07 23:14:23.726+00');
INSERT INTO public.subscriber_index VALUES ('serra-azul', 's1190', '\x3323146fecad76dbd74d40c715676c643a93fa0f30c03fd862941d3aee41c699', '\x252ed87a6c263d49d75d0cf966d8385c8b4b1ffdfeaa6d545017c57646da0e93', 'eebbba80ef7a', '{1190}', '2027-01-07 23:14:16.298+00', NULL);
INSERT INTO public.subscriber_index VALUES ('serra-azul', 's5307', '\x8d780f8b88ada4d2d77141a2fbf9650e6946d1ef83f9731301a7db630d671a96', NULL, 'eebbba80ef7a', '{5307}', '2027-01-07 23:14:16.298+00', NULL);
INSERT INTO public.subscriber_index VALUES ('serra-azul', 's7001', '\x426cadd3df4c99bd0519bf5577eda2a30e380f1308f9ad7c621b130e407a3c6f', NULL, 'eebbba80ef7a', '{7001,7002,7003,7004,7005,7006,7007,7008}', '2027-01-07 23:14:16.298+00', NULL);
INSERT INTO public.subscriber_index VALUES ('serra-azul', 's4821', '\x23cad93deb181bb05e904fc545a203f71f6e7027ef2e294eb409396debbda1e5', NULL, 'eebbba80ef7a', '{4821}', '2027-01-07 23:14:16.298+00', NULL);
INSERT INTO public.subscriber_index VALUES ('vale-net', 's1190', '\x3323146fecad76dbd74d40c715676c643a93fa0f30c03fd862941d3aee41c699', '\x252ed87a6c263d49d75d0cf966d8385c8b4b1ffdfeaa6d545017c57646da0e93', 'eebbba80ef7a', '{1190}', '2027-01-07 23:14:16.39+00', NULL);
INSERT INTO public.subscriber_index VALUES ('vale-net', 's2244', '\xa8f26b0cba795a9e891918321b46412ba17475415583c3a769d2670cdad0e3bd', NULL, 'eebbba80ef7a', '{2244}', '2027-01-07 23:14:16.39+00', NULL);
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES ('9ebc1ef1-c98f-4466-a279-24806e587a46', 'f235fa8c-4c9f-40e3-873e-3e08515a97ee', 1, 'subscriber', 'A internet está lenta à noite.', '2027-01-07 23:14:21.712+00', false, 'delivered', '8e8e12d2-2fa5-49e5-aee7-97fede25de58', 'k0J2FhmnfmE_Rt14gnbfTU0maF7gqZ8pa2QZYph7b3E');
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES ('9ebc1ef1-c98f-4466-a279-24806e587a46', '9ba24d64-d482-435b-8080-f9ac70f0da6e', 2, 'agent', 'Vamos verificar 😀', '2027-01-07 23:14:21.965+00', true, NULL, NULL, NULL);
INSERT INTO public.tickets VALUES ('9ebc1ef1-c98f-4466-a279-24806e587a46', 1, '20270107-0001', 'slow', NULL, '2027-01-07 23:14:21.712+00', NULL, NULL);
SELECT pg_catalog.setval('public.contract_links_link_id_seq', 1, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 6, true);
SELECT pg_catalog.setval('public.push_installs_install_id_seq', 1, true);
SELECT pg_catalog.setval('public.sessions_session_id_seq', 1, true);
SELECT pg_catalog.setval('public.sign_in_attempts_attempt_id_seq', 1, true);
SELECT pg_catalog.setval('public.ticket_messages_sequence_seq', 2, true);
SELECT pg_catalog.setval('public.ticket_protocols', 1, true);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_pkey PRIMARY KEY (attachment_id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_ticket_id_message_id_position_key UNIQUE (ticket_id, message_id, "position");
ALTER TABLE ONLY public.connection_states
    ADD CONSTRAINT connection_states_pkey PRIMARY KEY (link_id);
ALTER TABLE ONLY public.contract_links
    ADD CONSTRAINT contract_links_account_id_contract_id_key UNIQUE (account_id, contract_id);
ALTER TABLE ONLY public.contract_links
    ADD CONSTRAINT contract_links_pkey PRIMARY KEY (link_id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.providers
    ADD CONSTRAINT providers_pkey PRIMARY KEY (provider_id);
ALTER TABLE ONLY public.push_installs
    ADD CONSTRAINT push_installs_pkey PRIMARY KEY (install_id);
ALTER TABLE ONLY public.push_installs
    ADD CONSTRAINT push_installs_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.push_messages
    ADD CONSTRAINT push_messages_pkey PRIMARY KEY (install_id, sequence);
ALTER TABLE ONLY public.push_registrations
    ADD CONSTRAINT push_registrations_pkey PRIMARY KEY (install_id, link_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (session_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (attempt_id);
ALTER TABLE ONLY public.stored_copies
    ADD CONSTRAINT stored_copies_pkey PRIMARY KEY (link_id, resource);
ALTER TABLE ONLY public.subscriber_index
    ADD CONSTRAINT subscriber_index_pkey PRIMARY KEY (provider_id, subscriber_id);
ALTER TABLE ONLY public.ticket_messages
    ADD CONSTRAINT ticket_messages_pkey PRIMARY KEY (ticket_id, message_id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (ticket_id);
CREATE INDEX accounts_deletion_requested_at_idx ON public.accounts USING btree (deletion_requested_at) WHERE (deletion_requested_at IS NOT NULL);
CREATE INDEX accounts_doc_hash_idx ON public.accounts USING btree (doc_hash);
CREATE UNIQUE INDEX accounts_provider_id_subscriber_id_idx ON public.accounts USING btree (provider_id, subscriber_id) WHERE (deletion_requested_at IS NULL);
CREATE INDEX contract_links_provider_id_contract_id_idx ON public.contract_links USING btree (provider_id, contract_id);
CREATE INDEX push_installs_device_id_idx ON public.push_installs USING btree (device_id);
CREATE INDEX push_messages_sent_at_idx ON public.push_messages USING btree (sent_at);
CREATE INDEX push_registrations_session_id_idx ON public.push_registrations USING btree (session_id);
CREATE INDEX sessions_link_id_idx ON public.sessions USING btree (link_id);
CREATE INDEX sign_in_attempts_doc_hash_idx ON public.sign_in_attempts USING btree (doc_hash);
CREATE INDEX subscriber_index_doc_hash_idx ON public.subscriber_index USING btree (doc_hash);
CREATE INDEX subscriber_index_other_doc_hash_idx ON public.subscriber_index USING btree (other_doc_hash) WHERE (other_doc_hash IS NOT NULL);
CREATE INDEX ticket_messages_idempotency_key_idx ON public.ticket_messages USING btree (idempotency_key) WHERE (idempotency_key IS NOT NULL);
CREATE INDEX ticket_messages_ticket_id_idx ON public.ticket_messages USING btree (ticket_id) WHERE (delivery <> 'delivered'::text);
CREATE INDEX ticket_messages_ticket_id_sent_at_sequence_idx ON public.ticket_messages USING btree (ticket_id, sent_at, sequence);
CREATE INDEX tickets_link_id_idx ON public.tickets USING btree (link_id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_provider_id_fkey FOREIGN KEY (provider_id) REFERENCES public.providers(provider_id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_ticket_id_message_id_fkey FOREIGN KEY (ticket_id, message_id) REFERENCES public.ticket_messages(ticket_id, message_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.connection_states
    ADD CONSTRAINT connection_states_link_id_fkey FOREIGN KEY (link_id) REFERENCES public.contract_links(link_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.contract_links
    ADD CONSTRAINT contract_links_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(account_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_messages
    ADD CONSTRAINT push_messages_install_id_link_id_fkey FOREIGN KEY (install_id, link_id) REFERENCES public.push_registrations(install_id, link_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_registrations
    ADD CONSTRAINT push_registrations_install_id_fkey FOREIGN KEY (install_id) REFERENCES public.push_installs(install_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_registrations
    ADD CONSTRAINT push_registrations_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(session_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_link_id_fkey FOREIGN KEY (link_id) REFERENCES public.contract_links(link_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.stored_copies
    ADD CONSTRAINT stored_copies_link_id_fkey FOREIGN KEY (link_id) REFERENCES public.contract_links(link_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriber_index
    ADD CONSTRAINT subscriber_index_provider_id_fkey FOREIGN KEY (provider_id) REFERENCES public.providers(provider_id);
ALTER TABLE ONLY public.ticket_messages
    ADD CONSTRAINT ticket_messages_ticket_id_fkey FOREIGN KEY (ticket_id) REFERENCES public.tickets(ticket_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_link_id_fkey FOREIGN KEY (link_id) REFERENCES public.contract_links(link_id) ON DELETE CASCADE;
