-- pg_dump of a database that the server of commit 75f2eb7 wrote. Do not edit.
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
CREATE FUNCTION public.fold_text(text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    AS $_$
SELECT CASE WHEN octet_length($1) = length($1) THEN lower($1)
ELSE lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g')) END
$_$;
CREATE FUNCTION public.publish_user_event() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
DECLARE
    event json;
BEGIN
    IF TG_TABLE_NAME = 'users' THEN
        event := json_build_object('type', 'access_revoked', 'user_id', OLD.id);
    ELSIF TG_OP = 'UPDATE' THEN
        -- PostgreSQL sends identical payloads of one transaction once.
        event := json_build_object('type', 'notifications_read', 'user_id', NEW.user_id);
    ELSE
        event := json_build_object(
            'type', 'notification_created', 'user_id', NEW.user_id, 'notification_id', NEW.id
        );
    END IF;
    PERFORM pg_notify('user_events', event::text);
    RETURN NULL;
END
$$;
CREATE TABLE public.admin_account_branches (
    account_id uuid NOT NULL,
    branch_id uuid NOT NULL
);
CREATE TABLE public.admin_accounts (
    id uuid NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    is_active boolean NOT NULL,
    has_all_branches boolean NOT NULL,
    CONSTRAINT ck_admin_accounts_normalized_email CHECK ((email = lower(btrim(email))))
);
CREATE TABLE public.admin_sessions (
    token_hash text NOT NULL,
    account_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.attendance_records (
    id uuid NOT NULL,
    occurrence_id uuid NOT NULL,
    person_id uuid NOT NULL,
    mark character varying(40) NOT NULL,
    taken_at timestamp with time zone NOT NULL,
    taken_by_user_id uuid NOT NULL,
    picked_up_at timestamp with time zone,
    pickup_adult_name text,
    released_by_user_id uuid
);
CREATE TABLE public.audit_entries (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    account_id uuid NOT NULL,
    branch_id uuid,
    action text NOT NULL,
    details text NOT NULL,
    view_slug text,
    record_id uuid,
    record_label text NOT NULL
);
CREATE TABLE public.authorization_codes (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    redirect_uri text NOT NULL,
    code_challenge text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.branch_updates (
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    posted_at timestamp with time zone NOT NULL
);
CREATE TABLE public.branches (
    id uuid NOT NULL,
    name text NOT NULL,
    timezone text NOT NULL,
    currency text NOT NULL,
    address text NOT NULL,
    phone text NOT NULL,
    hours text NOT NULL,
    features character varying(40)[] NOT NULL
);
CREATE TABLE public.calendar_subscriptions (
    user_id uuid NOT NULL,
    token text NOT NULL
);
CREATE TABLE public.cards (
    id uuid NOT NULL,
    user_id uuid,
    provider_token text NOT NULL,
    brand character varying(40) NOT NULL,
    last4 text NOT NULL,
    exp_month integer NOT NULL,
    exp_year integer NOT NULL,
    created_at timestamp with time zone NOT NULL,
    usable_until timestamp with time zone
);
CREATE TABLE public.class_series (
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    weekdays integer[] NOT NULL,
    start_time time without time zone NOT NULL,
    end_time time without time zone NOT NULL,
    last_date date NOT NULL,
    space_id uuid,
    instructor text,
    staff_user_ids uuid[] NOT NULL,
    booking_window_days integer,
    title text NOT NULL,
    description text NOT NULL,
    category character varying(40) NOT NULL,
    what_to_bring text NOT NULL,
    capacity integer NOT NULL,
    min_age integer,
    max_age integer,
    membership_type_ids uuid[] NOT NULL
);
CREATE TABLE public.closures (
    id uuid NOT NULL,
    space_id uuid NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    reason text NOT NULL,
    CONSTRAINT ck_closures_positive_duration CHECK ((starts_at < ends_at))
);
CREATE TABLE public.contacts (
    id uuid NOT NULL,
    person_id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    relationship text NOT NULL,
    is_emergency boolean NOT NULL,
    is_pickup boolean NOT NULL,
    CONSTRAINT ck_contacts_has_role CHECK ((is_emergency OR is_pickup))
);
CREATE TABLE public.deletion_requests (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    branch_id uuid NOT NULL,
    requested_at timestamp with time zone NOT NULL,
    completed_at timestamp with time zone
);
CREATE TABLE public.devices (
    token text NOT NULL,
    user_id uuid NOT NULL,
    registered_at timestamp with time zone NOT NULL
);
CREATE TABLE public.extras (
    id uuid NOT NULL,
    space_id uuid NOT NULL,
    name text NOT NULL,
    price_cents integer NOT NULL,
    CONSTRAINT ck_extras_non_negative_price CHECK ((price_cents >= 0))
);
CREATE TABLE public.form_signatures (
    id uuid NOT NULL,
    sequence integer NOT NULL,
    registration_id uuid NOT NULL,
    person_id uuid NOT NULL,
    form_version_id uuid NOT NULL,
    answers jsonb NOT NULL,
    signed_name text NOT NULL,
    signed_by_user_id uuid,
    signed_at timestamp with time zone NOT NULL
);
ALTER TABLE public.form_signatures ALTER COLUMN sequence ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.form_signatures_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.form_versions (
    id uuid NOT NULL,
    form_id uuid NOT NULL,
    version integer NOT NULL,
    body text NOT NULL,
    questions jsonb NOT NULL,
    published_at timestamp with time zone NOT NULL
);
CREATE TABLE public.forms (
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    title text NOT NULL,
    is_annual boolean NOT NULL,
    version integer NOT NULL
);
CREATE TABLE public.health_confirmations (
    registration_id uuid NOT NULL,
    person_id uuid NOT NULL,
    confirmed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.health_records (
    person_id uuid NOT NULL,
    allergies text[] NOT NULL,
    medications jsonb NOT NULL,
    conditions text NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.households (
    id uuid NOT NULL,
    number text NOT NULL,
    name text NOT NULL,
    branch_id uuid NOT NULL,
    membership_type_id uuid NOT NULL,
    membership_status character varying(40) NOT NULL,
    primary_person_id uuid
);
CREATE TABLE public.immunizations (
    id uuid NOT NULL,
    person_id uuid NOT NULL,
    vaccine text NOT NULL,
    date date NOT NULL,
    upload_id uuid
);
CREATE TABLE public.incident_notes (
    id bigint NOT NULL,
    incident_id uuid NOT NULL,
    author_id uuid,
    author_name text NOT NULL,
    text text NOT NULL,
    new_status character varying(40),
    created_at timestamp with time zone NOT NULL,
    idempotency_key text
);
ALTER TABLE public.incident_notes ALTER COLUMN id ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.incident_notes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.incident_photos (
    incident_id uuid NOT NULL,
    upload_id uuid NOT NULL,
    index integer NOT NULL
);
CREATE TABLE public.incidents (
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    reporter_id uuid NOT NULL,
    occurrence_id uuid,
    type character varying(40) NOT NULL,
    occurred_at timestamp with time zone NOT NULL,
    location text NOT NULL,
    people_involved text NOT NULL,
    description text NOT NULL,
    status character varying(40) NOT NULL,
    reported_at timestamp with time zone NOT NULL,
    idempotency_key text NOT NULL
);
CREATE TABLE public.invoice_lines (
    id integer NOT NULL,
    invoice_id uuid NOT NULL,
    description text NOT NULL,
    amount_cents integer NOT NULL,
    date date NOT NULL
);
ALTER TABLE public.invoice_lines ALTER COLUMN id ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.invoice_lines_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.invoices (
    id uuid NOT NULL,
    serial_number integer NOT NULL,
    number text GENERATED ALWAYS AS (('INV-'::text || (serial_number)::text)) STORED NOT NULL,
    household_id uuid NOT NULL,
    branch_id uuid NOT NULL,
    user_id uuid,
    description text NOT NULL,
    status character varying(40) NOT NULL,
    issued_at date NOT NULL,
    due_date date NOT NULL,
    total_cents integer NOT NULL,
    paid_cents integer NOT NULL,
    refunded_cents integer NOT NULL,
    has_pending_payment boolean NOT NULL,
    CONSTRAINT ck_invoices_paid_within_total CHECK (((paid_cents >= 0) AND (paid_cents <= total_cents)))
);
ALTER TABLE public.invoices ALTER COLUMN serial_number ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.invoices_serial_number_seq
    START WITH 1001
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.member_imports (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    file_name text NOT NULL,
    content bytea NOT NULL,
    branch_ids uuid[],
    status character varying(40) NOT NULL,
    progress_percent integer,
    outcome_counts jsonb NOT NULL,
    preview_rows jsonb NOT NULL,
    problems jsonb NOT NULL,
    problem_count integer NOT NULL,
    pending_invitee_ids uuid[] NOT NULL,
    invitee_count integer NOT NULL,
    invitation_count integer NOT NULL
);
CREATE TABLE public.membership_types (
    id uuid NOT NULL,
    name text NOT NULL,
    max_household_size integer NOT NULL,
    features character varying(40)[] NOT NULL,
    CONSTRAINT ck_membership_types_positive_size CHECK ((max_household_size > 0))
);
CREATE TABLE public.notification_preferences (
    user_id uuid NOT NULL,
    category character varying(40) NOT NULL,
    is_alert_enabled boolean NOT NULL,
    is_mail_enabled boolean NOT NULL
);
CREATE TABLE public.notifications (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    type character varying(40) NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    target text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone
);
CREATE TABLE public.occurrences (
    id uuid NOT NULL,
    offering_id uuid NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    space_id uuid,
    instructor text,
    cancelled_at timestamp with time zone,
    CONSTRAINT ck_occurrences_positive_duration CHECK ((starts_at < ends_at))
);
CREATE TABLE public.offering_forms (
    offering_id uuid NOT NULL,
    form_id uuid NOT NULL
);
CREATE TABLE public.offerings (
    id uuid NOT NULL,
    kind character varying(40) NOT NULL,
    branch_id uuid NOT NULL,
    series_id uuid,
    title text NOT NULL,
    description text NOT NULL,
    category character varying(40) NOT NULL,
    what_to_bring text NOT NULL,
    capacity integer NOT NULL,
    price_cents integer NOT NULL,
    min_age integer,
    max_age integer,
    membership_type_ids uuid[] NOT NULL,
    registration_opens_at timestamp with time zone,
    cancel_deadline timestamp with time zone,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    cancelled_at timestamp with time zone,
    photo_id uuid,
    CONSTRAINT ck_offerings_non_negative_capacity CHECK ((capacity >= 0)),
    CONSTRAINT ck_offerings_non_negative_price CHECK ((price_cents >= 0)),
    CONSTRAINT ck_offerings_ordered_ages CHECK ((min_age <= max_age))
);
CREATE TABLE public.opening_hours (
    id uuid NOT NULL,
    space_id uuid NOT NULL,
    weekday integer NOT NULL,
    opens_at time without time zone NOT NULL,
    closes_at time without time zone NOT NULL,
    CONSTRAINT ck_opening_hours_positive_duration CHECK (((opens_at < closes_at) OR (closes_at = '00:00:00'::time without time zone))),
    CONSTRAINT ck_opening_hours_valid_weekday CHECK (((weekday >= 1) AND (weekday <= 7)))
);
CREATE TABLE public.outbox_messages (
    id uuid NOT NULL,
    recipient text NOT NULL,
    language character varying(40) NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    action_label text,
    action_url text,
    attempt_count integer NOT NULL,
    next_attempt_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.participants (
    registration_id uuid NOT NULL,
    person_id uuid NOT NULL,
    quantity integer NOT NULL,
    offering_id uuid NOT NULL,
    is_active boolean NOT NULL,
    CONSTRAINT ck_participants_positive_quantity CHECK ((quantity > 0))
);
CREATE TABLE public.password_links (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    purpose character varying(40) NOT NULL,
    recipient text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.payment_allocations (
    payment_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    amount_cents integer NOT NULL,
    refunded_cents integer NOT NULL,
    CONSTRAINT ck_payment_allocations_refund_within_amount CHECK (((refunded_cents >= 0) AND (refunded_cents <= amount_cents)))
);
CREATE TABLE public.payments (
    id uuid NOT NULL,
    household_id uuid NOT NULL,
    user_id uuid,
    idempotency_key text,
    method character varying(40) NOT NULL,
    status character varying(40) NOT NULL,
    amount_cents integer NOT NULL,
    currency text NOT NULL,
    card_brand character varying(40),
    card_last4 text,
    gateway_charge_id text,
    failure_reason character varying(40),
    note text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_payments_positive_amount CHECK ((amount_cents > 0))
);
CREATE TABLE public.persons (
    id uuid NOT NULL,
    household_id uuid NOT NULL,
    member_number text NOT NULL,
    first_name text NOT NULL,
    last_name text NOT NULL,
    date_of_birth date NOT NULL,
    relationship character varying(40) NOT NULL,
    gender text,
    email text,
    phone text,
    color_index integer NOT NULL,
    removed_at timestamp with time zone
);
CREATE TABLE public.processed_marks (
    client_id uuid NOT NULL,
    processed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.refresh_token_families (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    last_used_token_hash text
);
CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    family_id uuid NOT NULL,
    parent_token_hash text,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.refunds (
    id uuid NOT NULL,
    payment_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    amount_cents integer NOT NULL,
    status character varying(40) NOT NULL,
    created_at timestamp with time zone NOT NULL,
    completed_at timestamp with time zone,
    CONSTRAINT ck_refunds_positive_amount CHECK ((amount_cents > 0))
);
CREATE TABLE public.registrations (
    id uuid NOT NULL,
    offering_id uuid NOT NULL,
    household_id uuid NOT NULL,
    created_by_user_id uuid,
    idempotency_key text,
    status character varying(40) NOT NULL,
    spot_count integer NOT NULL,
    hold_expires_at timestamp with time zone,
    waitlist_sequence integer,
    waitlist_offer_expires_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    suspended_hold_expires_at timestamp with time zone,
    agreed_price_cents integer,
    invoice_id uuid,
    CONSTRAINT ck_registrations_positive_spot_count CHECK ((spot_count > 0))
);
CREATE TABLE public.rental_terms (
    space_id uuid NOT NULL,
    is_listed boolean NOT NULL,
    description text NOT NULL,
    hourly_cents integer NOT NULL,
    max_headcount integer NOT NULL,
    deposit_percent integer NOT NULL,
    cancel_cutoff_hours integer NOT NULL,
    CONSTRAINT ck_rental_terms_non_negative_cancel_cutoff CHECK ((cancel_cutoff_hours >= 0)),
    CONSTRAINT ck_rental_terms_non_negative_price CHECK ((hourly_cents >= 0)),
    CONSTRAINT ck_rental_terms_positive_headcount CHECK ((max_headcount > 0)),
    CONSTRAINT ck_rental_terms_valid_deposit_percent CHECK (((deposit_percent >= 0) AND (deposit_percent <= 100)))
);
CREATE TABLE public.rentals (
    registration_id uuid NOT NULL,
    purpose text NOT NULL,
    headcount integer NOT NULL,
    hour_count integer NOT NULL,
    hourly_cents integer NOT NULL,
    extras jsonb NOT NULL,
    payment_option character varying(40) NOT NULL,
    due_on_approval_cents integer NOT NULL,
    card_id uuid,
    decline_reason text
);
CREATE TABLE public.roster_submissions (
    occurrence_id uuid NOT NULL,
    user_id uuid NOT NULL,
    submitted_at timestamp with time zone NOT NULL
);
CREATE TABLE public.safety_sheet_downloads (
    id uuid NOT NULL,
    occurrence_id uuid NOT NULL,
    user_id uuid NOT NULL,
    downloaded_at timestamp with time zone NOT NULL
);
CREATE TABLE public.spaces (
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    type character varying(40) NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.staff_assignments (
    occurrence_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.task_items (
    id uuid NOT NULL,
    task_id uuid NOT NULL,
    index integer NOT NULL,
    text text NOT NULL,
    is_done boolean NOT NULL
);
CREATE TABLE public.tasks (
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    assignee_id uuid NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    due_at timestamp with time zone NOT NULL,
    status character varying(40) NOT NULL,
    completed_at timestamp with time zone,
    CONSTRAINT ck_tasks_completed_if_done CHECK ((((status)::text = 'done'::text) = (completed_at IS NOT NULL)))
);
CREATE TABLE public.throttle_counters (
    key text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.tickets (
    id uuid NOT NULL,
    registration_id uuid NOT NULL,
    person_id uuid NOT NULL,
    code text NOT NULL,
    scanned_at timestamp with time zone,
    cancelled_at timestamp with time zone,
    scanned_by_user_id uuid,
    scan_idempotency_key text
);
CREATE TABLE public.uploads (
    id uuid NOT NULL,
    uploader_id uuid,
    media_type character varying(40) NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    auth_subject text NOT NULL,
    person_id uuid NOT NULL,
    email text NOT NULL,
    password_hash text,
    is_active boolean NOT NULL,
    roles character varying(40)[] NOT NULL,
    home_branch_id uuid NOT NULL,
    staff_branch_id uuid,
    can_book_for_dependents boolean NOT NULL,
    language character varying(40) NOT NULL,
    CONSTRAINT ck_users_normalized_email CHECK ((email = lower(btrim(email))))
);
INSERT INTO public.admin_account_branches VALUES ('003170b2-a95f-4150-a5c9-1400666a5b00', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8');
INSERT INTO public.admin_accounts VALUES ('003170b2-a95f-4150-a5c9-1400666a5b00', 'Morgan Reyes', 'morgan@example.org', '$bcrypt-sha256$v=2,t=2b,r=4$SpwpdwXz9tZsIX/zKXv8Iu$DJLDU/PvjSPIOEnBU8wUxtNa5kJcFTm', true, false);
INSERT INTO public.admin_accounts VALUES ('1bfbd15a-5b83-42d1-9e7d-988cb030e013', 'Alex Kim', 'alex@example.org', '$bcrypt-sha256$v=2,t=2b,r=4$SpwpdwXz9tZsIX/zKXv8Iu$DJLDU/PvjSPIOEnBU8wUxtNa5kJcFTm', true, true);
INSERT INTO public.alembic_version VALUES ('0019');
INSERT INTO public.attendance_records VALUES ('0bea3099-48e8-4b52-9815-3c99d87bb94d', 'cc4f1beb-3f6e-41a1-8b5d-18ba6b6ae1b4', 'f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', 'late', '2027-01-12 14:46:20+00', 'b0154613-4a7f-4418-80bd-0b701539becf', NULL, NULL, NULL);
INSERT INTO public.attendance_records VALUES ('0197fdae-6891-4e28-99e2-19458577fcdf', 'cc4f1beb-3f6e-41a1-8b5d-18ba6b6ae1b4', '78b67247-6745-4ac1-be62-297df41d7d98', 'present', '2027-01-12 14:36:20+00', 'b0154613-4a7f-4418-80bd-0b701539becf', '2027-01-12 15:01:20+00', 'June Okafor', 'b0154613-4a7f-4418-80bd-0b701539becf');
INSERT INTO public.branches VALUES ('dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', 'Riverside', 'America/Chicago', 'USD', '400 River Road, Chicago, IL 60601', '(312) 555-0100', '', '{classes,programs,events,rentals}');
INSERT INTO public.cards VALUES ('9f4f301a-ac13-4895-8356-bed24a7911b8', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'SUCCESS:134c7f0bebec4134af5bad0edb6c609e', 'visa', '4242', 8, 2029, '2027-01-12 15:00:00+00', NULL);
INSERT INTO public.cards VALUES ('b824e9e8-9740-4aef-b731-c96e4d6a9a7e', '07c39372-e2b3-4ac3-a8c2-335ac881a13c', 'TIMEOUT:4393cc5f29af49598de042892ae45694', 'visa', '0119', 8, 2029, '2027-01-12 15:00:00+00', NULL);
INSERT INTO public.contacts VALUES ('df68fc0d-f39c-4adf-afbc-4316161ff34d', 'f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', 'June Okafor', '(312) 555-0142', 'Grandmother', true, true);
INSERT INTO public.contacts VALUES ('b0d2af56-fc03-4030-b2f4-d17ff084d819', '78b67247-6745-4ac1-be62-297df41d7d98', 'June Okafor', '(312) 555-0142', 'Grandmother', true, true);
INSERT INTO public.contacts VALUES ('10ac37d0-5092-4551-af61-a707a93e096b', 'f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', 'Ruth Okafor', '(312) 555-0177', 'Aunt', true, false);
INSERT INTO public.extras VALUES ('445831c6-c385-4384-8d35-3b2b9bb100f1', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 'Scoreboard', 1500);
INSERT INTO public.form_signatures VALUES ('e59e8751-ca0d-4083-9e27-2fe084a79553', 1, 'fb3be73d-c8bc-4d90-85bf-6a95ff6bb55a', 'f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', 'f00842aa-8891-44ab-9026-d74f290efc15', '{}', 'Dana Whitfield', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', '2027-01-12 15:00:10+00');
INSERT INTO public.form_signatures VALUES ('76285a80-a29b-4794-873e-360414e66441', 2, 'fb3be73d-c8bc-4d90-85bf-6a95ff6bb55a', '78b67247-6745-4ac1-be62-297df41d7d98', 'f00842aa-8891-44ab-9026-d74f290efc15', '{}', 'Dana Whitfield', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', '2027-01-12 15:00:10+00');
INSERT INTO public.form_signatures VALUES ('c02392c9-9b3b-4076-a30f-1e3fa3aa47aa', 3, '357fd25d-0b78-43c5-97a1-fd98c93ae877', '78b67247-6745-4ac1-be62-297df41d7d98', '92cd80c5-1f00-426b-afc0-94148c031104', '{}', 'Dana Whitfield', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', '2027-01-12 15:00:20+00');
INSERT INTO public.form_versions VALUES ('f00842aa-8891-44ab-9026-d74f290efc15', 'f319bb71-e7e6-4027-a30f-c1f0003f5ab9', 1, 'I understand that physical activity carries a risk of injury.', '[]', '2027-01-12 15:00:10+00');
INSERT INTO public.form_versions VALUES ('92cd80c5-1f00-426b-afc0-94148c031104', 'b26f6626-f16b-4f81-a75c-d39aee2bbb1e', 1, 'I understand that physical activity carries a risk of injury.', '[]', '2027-01-12 15:00:20+00');
INSERT INTO public.forms VALUES ('f319bb71-e7e6-4027-a30f-c1f0003f5ab9', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', 'Liability waiver', false, 1);
INSERT INTO public.forms VALUES ('b26f6626-f16b-4f81-a75c-d39aee2bbb1e', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', 'Liability waiver', false, 1);
INSERT INTO public.health_confirmations VALUES ('fb3be73d-c8bc-4d90-85bf-6a95ff6bb55a', '78b67247-6745-4ac1-be62-297df41d7d98', '2027-01-12 15:00:10+00');
INSERT INTO public.health_confirmations VALUES ('fb3be73d-c8bc-4d90-85bf-6a95ff6bb55a', 'f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', '2027-01-12 15:00:10+00');
INSERT INTO public.health_confirmations VALUES ('357fd25d-0b78-43c5-97a1-fd98c93ae877', '78b67247-6745-4ac1-be62-297df41d7d98', '2027-01-12 15:00:20+00');
INSERT INTO public.health_confirmations VALUES ('e5bc8453-36a9-48d6-9f24-562e257a9697', 'f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', '2027-01-12 15:00:25+00');
INSERT INTO public.health_confirmations VALUES ('bdafee75-54bb-4477-b5f3-f96e398797ee', '7867e45b-0077-4905-9d97-2b7b3651221f', '2027-01-12 15:00:45+00');
INSERT INTO public.health_records VALUES ('78b67247-6745-4ac1-be62-297df41d7d98', '{Peanuts}', '[{"dose": "2 puffs", "name": "Albuterol"}]', 'Asthma', '2027-01-12 15:00:00+00');
INSERT INTO public.households VALUES ('f5c5bffa-7e31-454f-898b-be92e811e549', 'H-1001', 'Whitfield', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', '2a632b1d-f755-4089-bd48-a5fb9a0b41c0', 'active', '76e1643b-9c7d-435c-9654-0721de416e95');
INSERT INTO public.households VALUES ('254b7548-00ad-4d12-9df6-6ec21d7a1229', 'H-1002', 'Castillo', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', '2a632b1d-f755-4089-bd48-a5fb9a0b41c0', 'active', '2f93fd0b-70c4-476f-972f-aaf17c391b72');
INSERT INTO public.households VALUES ('68457914-fe69-4809-a492-c46c48de430a', 'H-1003', 'Haddad', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', '2a632b1d-f755-4089-bd48-a5fb9a0b41c0', 'active', '7867e45b-0077-4905-9d97-2b7b3651221f');
INSERT INTO public.households VALUES ('cdf51486-6ee7-43f8-9149-66c77e69f09e', 'H-1004', 'Lindqvist', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', '2a632b1d-f755-4089-bd48-a5fb9a0b41c0', 'active', '876c0257-f549-48a4-b1cc-df8bf0c6779a');
INSERT INTO public.immunizations VALUES ('f35cdc87-d333-4dd7-a623-e9227bc35014', '78b67247-6745-4ac1-be62-297df41d7d98', 'MMR', '2022-05-09', NULL);
INSERT INTO public.invoice_lines VALUES (1, '0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f', 'Winter Basketball: Ava', 4000, '2027-01-26');
INSERT INTO public.invoice_lines VALUES (2, '0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f', 'Winter Basketball: Theo', 4000, '2027-01-26');
INSERT INTO public.invoice_lines VALUES (3, '0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f', 'Withdrawal: Theo', -4000, '2027-01-12');
INSERT INTO public.invoice_lines VALUES (4, '4a032f48-47fb-490f-8a39-d35468e6eb26', 'Adult Tennis: Noor', 4000, '2027-01-29');
INSERT INTO public.invoice_lines VALUES (5, 'bcc8da83-6ad9-4c01-9b91-b3a84993aa3c', 'Family Movie Night: Dana', 500, '2027-01-15');
INSERT INTO public.invoice_lines VALUES (6, 'bcc8da83-6ad9-4c01-9b91-b3a84993aa3c', 'Family Movie Night: Ava', 500, '2027-01-15');
INSERT INTO public.invoice_lines VALUES (7, '6fab34ed-7ac1-4db6-9fa1-36bf9b4f2532', 'Court 2 rental – 2 h', 7000, '2027-01-16');
INSERT INTO public.invoice_lines VALUES (8, '6fab34ed-7ac1-4db6-9fa1-36bf9b4f2532', 'Scoreboard', 1500, '2027-01-16');
INSERT INTO public.invoices VALUES ('0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f', 1001, DEFAULT, 'f5c5bffa-7e31-454f-898b-be92e811e549', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'Winter Basketball', 'paid', '2027-01-12', '2027-01-26', 4000, 4000, 4000, false);
INSERT INTO public.invoices VALUES ('4a032f48-47fb-490f-8a39-d35468e6eb26', 1002, DEFAULT, '68457914-fe69-4809-a492-c46c48de430a', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', '07c39372-e2b3-4ac3-a8c2-335ac881a13c', 'Adult Tennis', 'draft', '2027-01-12', '2027-01-29', 4000, 0, 0, true);
INSERT INTO public.invoices VALUES ('bcc8da83-6ad9-4c01-9b91-b3a84993aa3c', 1003, DEFAULT, 'f5c5bffa-7e31-454f-898b-be92e811e549', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'Family Movie Night', 'paid', '2027-01-12', '2027-01-15', 1000, 1000, 0, false);
INSERT INTO public.invoices VALUES ('6fab34ed-7ac1-4db6-9fa1-36bf9b4f2532', 1004, DEFAULT, 'f5c5bffa-7e31-454f-898b-be92e811e549', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'Court 2 rental', 'open', '2027-01-12', '2027-01-16', 8500, 2125, 0, false);
INSERT INTO public.membership_types VALUES ('2a632b1d-f755-4089-bd48-a5fb9a0b41c0', 'Family', 8, '{classes,programs,events,rentals}');
INSERT INTO public.notifications VALUES ('c6ec81cd-dd2b-49a0-a3e6-6539d536471f', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'payment_succeeded', 'Payment received: $80.00', 'Thank you for your payment for Winter Basketball.', 'invoices/0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f', '2027-01-12 15:00:10+00', NULL);
INSERT INTO public.notifications VALUES ('11a1ced3-585d-411b-b77f-80246355faea', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'registration_confirmed', 'You''re signed up: Winter Basketball', 'Confirmed for Ava, Theo (Tue, Jan 26 at 9:00 AM).', 'registrations/fb3be73d-c8bc-4d90-85bf-6a95ff6bb55a', '2027-01-12 15:00:10+00', NULL);
INSERT INTO public.notifications VALUES ('fcd24fe5-4b20-4acf-b384-0a8b7163d7b3', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'registration_cancelled', 'Cancelled for Theo: Winter Basketball', 'Your household made this change in the app.', 'registrations/fb3be73d-c8bc-4d90-85bf-6a95ff6bb55a', '2027-01-12 15:00:15+00', NULL);
INSERT INTO public.notifications VALUES ('e01321b1-4327-4fd9-88c9-8a55c4d62797', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'payment_refunded', 'Refund: Winter Basketball', 'We refunded $40.00 to Visa ending in 4242. It can take a few days to appear.', 'invoices/0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f', '2027-01-12 15:00:15+00', NULL);
INSERT INTO public.notifications VALUES ('4a02f6e7-ad6b-49c8-95a6-35560aba2b45', '68aa2532-6a42-4070-8bc7-30b2053ecd8f', 'waitlist_offered', 'A spot opened up in Pottery', 'Accept it in the app by Wed, Jan 13 at 9:00 AM to keep it for Elena.', 'registrations/f4144345-35fc-41db-8925-e4109a0be722', '2027-01-12 15:00:40+00', NULL);
INSERT INTO public.notifications VALUES ('ec9609c0-20ae-4665-8f37-3b71ed58ef2b', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'payment_succeeded', 'Payment received: $10.00', 'Thank you for your payment for Family Movie Night.', 'invoices/bcc8da83-6ad9-4c01-9b91-b3a84993aa3c', '2027-01-12 15:00:50+00', NULL);
INSERT INTO public.notifications VALUES ('59d1ebb2-6ab6-4089-82dc-bc75f4ec2182', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'registration_confirmed', 'You''re signed up: Family Movie Night', 'Confirmed for Dana, Ava (Fri, Jan 15 at 9:00 AM).', 'registrations/76f4bf1f-8925-4ab4-96fb-8f44a91a55f2', '2027-01-12 15:00:50+00', NULL);
INSERT INTO public.notifications VALUES ('3f47093b-3ee4-4720-8531-82bcf9144b8a', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'rental_approved', 'Rental approved: Court 2', 'Court 2 is yours (Sat, Jan 16 at 2:00 PM). We''re charging $21.25 to your card.', 'registrations/154e4ad7-522e-45be-94c5-4907ba8bb261', '2027-01-12 15:01:05+00', NULL);
INSERT INTO public.notifications VALUES ('fa8ab469-b8d5-4f33-ace5-a35983a4e85a', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'payment_succeeded', 'Payment received: $21.25', 'Thank you for your payment for Court 2 rental.', 'invoices/6fab34ed-7ac1-4db6-9fa1-36bf9b4f2532', '2027-01-12 15:01:05+00', NULL);
INSERT INTO public.notifications VALUES ('3177b245-2c5d-4d42-ba57-16d392112637', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'child_picked_up', 'June Okafor picked up Ava', 'Signed out of Swim Lessons 3 (Tue, Jan 12 at 9:01 AM).', 'registrations/c7d3bd12-d1d2-444b-b3a9-a479d2e753fc', '2027-01-12 15:01:20+00', NULL);
INSERT INTO public.occurrences VALUES ('2b1ec551-dd77-4d08-b4d2-1f6eb34e1140', 'c8f421d5-d30b-47c9-80a1-fdc97f34b01e', '2027-01-26 15:00:10+00', '2027-01-26 16:00:10+00', NULL, NULL, NULL);
INSERT INTO public.occurrences VALUES ('1d2f3799-3aed-420d-aa57-c00aa55e6f0a', 'd32431d7-93db-4ffb-8ed2-bb4d5c68531f', '2027-01-27 15:00:20+00', '2027-01-27 16:00:20+00', NULL, NULL, NULL);
INSERT INTO public.occurrences VALUES ('7565a3fc-614c-4fae-a03d-08a6b69947ea', 'e5f3a2f1-e8ba-4d9a-988b-9a4883387862', '2027-01-28 15:00:25+00', '2027-01-28 16:00:25+00', NULL, NULL, NULL);
INSERT INTO public.occurrences VALUES ('6ea9eb46-133d-4479-8f7c-affdb60bc2e7', '723e979b-1c77-4e52-bb75-2afe2e6f5cfb', '2027-01-29 15:00:45+00', '2027-01-29 16:00:45+00', NULL, NULL, NULL);
INSERT INTO public.occurrences VALUES ('3445f6c6-4259-4b1a-b3f1-49c1f613964b', '43763232-f103-4e24-a147-1bf14954cff3', '2027-01-15 15:00:50+00', '2027-01-15 16:00:50+00', NULL, NULL, NULL);
INSERT INTO public.occurrences VALUES ('9d204e6b-daa9-4090-8342-293c2872054d', '71d66220-05b7-4bca-a63a-77a76676d739', '2027-01-13 15:00:55+00', '2027-01-13 16:00:55+00', NULL, 'Jamal King', NULL);
INSERT INTO public.occurrences VALUES ('c394301b-6648-4d59-a9b0-2b6484f17ad7', 'effd5fda-ff38-4700-b967-8e389ddb3cd5', '2027-01-16 20:00:00+00', '2027-01-16 22:00:00+00', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', NULL, NULL);
INSERT INTO public.occurrences VALUES ('cc4f1beb-3f6e-41a1-8b5d-18ba6b6ae1b4', '20414f6c-4709-42a2-8c94-0d049fab064c', '2027-01-12 14:31:10+00', '2027-01-12 15:31:10+00', NULL, NULL, NULL);
INSERT INTO public.offering_forms VALUES ('c8f421d5-d30b-47c9-80a1-fdc97f34b01e', 'f319bb71-e7e6-4027-a30f-c1f0003f5ab9');
INSERT INTO public.offering_forms VALUES ('d32431d7-93db-4ffb-8ed2-bb4d5c68531f', 'b26f6626-f16b-4f81-a75c-d39aee2bbb1e');
INSERT INTO public.offerings VALUES ('c8f421d5-d30b-47c9-80a1-fdc97f34b01e', 'program', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, 'Winter Basketball', '', 'sports', '', 20, 4000, NULL, NULL, '{}', NULL, NULL, '2027-01-26 15:00:10+00', '2027-01-26 16:00:10+00', NULL, NULL);
INSERT INTO public.offerings VALUES ('d32431d7-93db-4ffb-8ed2-bb4d5c68531f', 'program', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, 'Water Safety', '', 'sports', '', 20, 4000, NULL, NULL, '{}', NULL, NULL, '2027-01-27 15:00:20+00', '2027-01-27 16:00:20+00', NULL, NULL);
INSERT INTO public.offerings VALUES ('e5f3a2f1-e8ba-4d9a-988b-9a4883387862', 'program', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, 'Pottery', '', 'sports', '', 1, 4000, NULL, NULL, '{}', NULL, NULL, '2027-01-28 15:00:25+00', '2027-01-28 16:00:25+00', NULL, NULL);
INSERT INTO public.offerings VALUES ('723e979b-1c77-4e52-bb75-2afe2e6f5cfb', 'program', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, 'Adult Tennis', '', 'sports', '', 20, 4000, NULL, NULL, '{}', NULL, NULL, '2027-01-29 15:00:45+00', '2027-01-29 16:00:45+00', NULL, NULL);
INSERT INTO public.offerings VALUES ('43763232-f103-4e24-a147-1bf14954cff3', 'event', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, 'Family Movie Night', '', 'community', '', 20, 500, NULL, NULL, '{}', NULL, NULL, '2027-01-15 15:00:50+00', '2027-01-15 16:00:50+00', NULL, NULL);
INSERT INTO public.offerings VALUES ('71d66220-05b7-4bca-a63a-77a76676d739', 'class', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, 'Power Cycle', '', 'cycling', '', 20, 0, NULL, NULL, '{}', NULL, NULL, '2027-01-13 15:00:55+00', '2027-01-13 16:00:55+00', NULL, NULL);
INSERT INTO public.offerings VALUES ('effd5fda-ff38-4700-b967-8e389ddb3cd5', 'rental', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, 'Court 2', '', 'sports', '', 1, 8500, NULL, NULL, '{}', NULL, '2027-01-14 20:00:00+00', '2027-01-16 20:00:00+00', '2027-01-16 22:00:00+00', NULL, NULL);
INSERT INTO public.offerings VALUES ('20414f6c-4709-42a2-8c94-0d049fab064c', 'program', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, 'Swim Lessons 3', '', 'sports', '', 20, 4000, NULL, NULL, '{}', NULL, NULL, '2027-01-12 14:31:10+00', '2027-01-12 15:31:10+00', NULL, NULL);
INSERT INTO public.opening_hours VALUES ('6fc49070-21a0-4ed6-a093-9243c8796009', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 1, '08:00:00', '20:00:00');
INSERT INTO public.opening_hours VALUES ('c537a0eb-1216-48c7-8a2c-c10eb00bf9ff', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 2, '08:00:00', '20:00:00');
INSERT INTO public.opening_hours VALUES ('2f07cd3f-4ed1-4b4c-bc08-b97bf13047f3', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 3, '08:00:00', '20:00:00');
INSERT INTO public.opening_hours VALUES ('2f13e738-fe4e-43e7-a8ed-69346cf979c8', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 4, '08:00:00', '20:00:00');
INSERT INTO public.opening_hours VALUES ('26423f16-e498-4648-9098-4955037b2816', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 5, '08:00:00', '20:00:00');
INSERT INTO public.opening_hours VALUES ('24f64b3c-68fd-414b-ac37-19edb632c395', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 6, '08:00:00', '20:00:00');
INSERT INTO public.opening_hours VALUES ('dae6d5e5-88dd-416a-855a-43e9802970aa', 'e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 7, '08:00:00', '20:00:00');
INSERT INTO public.outbox_messages VALUES ('62461b23-0b81-4376-8283-e52ed3a20854', 'dana@example.org', 'en', 'Payment received: $80.00', 'Thank you. This is your receipt.
Amount: $80.00
Paid with: Visa ending in 4242
Date: Tue, Jan 12 at 9:00 AM
Winter Basketball (INV-1001): $80.00 paid, $0.00 left to pay
Questions? Call Riverside at (312) 555-0100.', NULL, NULL, 0, '2027-01-12 15:00:10+00', '2027-01-12 15:00:10+00');
INSERT INTO public.outbox_messages VALUES ('d9b9666b-a9b8-494f-9f94-1e5e2d8999a1', 'dana@example.org', 'en', 'Refund: Winter Basketball', 'We refunded $40.00 to Visa ending in 4242. It can take a few days to appear.', NULL, NULL, 0, '2027-01-12 15:00:15+00', '2027-01-12 15:00:15+00');
INSERT INTO public.outbox_messages VALUES ('219fd92c-d77f-4f4b-bca0-a74efd53e9fe', 'elena@example.org', 'en', 'A spot opened up in Pottery', 'Accept it in the app by Wed, Jan 13 at 9:00 AM to keep it for Elena.', NULL, NULL, 0, '2027-01-12 15:00:40+00', '2027-01-12 15:00:40+00');
INSERT INTO public.outbox_messages VALUES ('b25f482a-4900-4c8c-9bed-a6042d7a6424', 'dana@example.org', 'en', 'Payment received: $10.00', 'Thank you. This is your receipt.
Amount: $10.00
Paid with: Visa ending in 4242
Date: Tue, Jan 12 at 9:00 AM
Family Movie Night (INV-1003): $10.00 paid, $0.00 left to pay
Questions? Call Riverside at (312) 555-0100.', NULL, NULL, 0, '2027-01-12 15:00:50+00', '2027-01-12 15:00:50+00');
INSERT INTO public.outbox_messages VALUES ('b28bf640-0e08-49d2-ae5c-6d921d72579c', 'dana@example.org', 'en', 'Rental approved: Court 2', 'Court 2 is yours (Sat, Jan 16 at 2:00 PM). We''re charging $21.25 to your card.', NULL, NULL, 0, '2027-01-12 15:01:05+00', '2027-01-12 15:01:05+00');
INSERT INTO public.outbox_messages VALUES ('60041235-6b83-4559-8e3b-c5f99c92f944', 'dana@example.org', 'en', 'Payment received: $21.25', 'Thank you. This is your receipt.
Amount: $21.25
Paid with: Visa ending in 4242
Date: Tue, Jan 12 at 9:01 AM
Court 2 rental (INV-1004): $21.25 paid, $63.75 left to pay
Questions? Call Riverside at (312) 555-0100.', NULL, NULL, 0, '2027-01-12 15:01:05+00', '2027-01-12 15:01:05+00');
INSERT INTO public.participants VALUES ('fb3be73d-c8bc-4d90-85bf-6a95ff6bb55a', '78b67247-6745-4ac1-be62-297df41d7d98', 1, 'c8f421d5-d30b-47c9-80a1-fdc97f34b01e', true);
INSERT INTO public.participants VALUES ('357fd25d-0b78-43c5-97a1-fd98c93ae877', '78b67247-6745-4ac1-be62-297df41d7d98', 1, 'd32431d7-93db-4ffb-8ed2-bb4d5c68531f', true);
INSERT INTO public.participants VALUES ('f4144345-35fc-41db-8925-e4109a0be722', '2f93fd0b-70c4-476f-972f-aaf17c391b72', 1, 'e5f3a2f1-e8ba-4d9a-988b-9a4883387862', true);
INSERT INTO public.participants VALUES ('81da415d-2db7-4005-b0f6-070d714c39c2', '7867e45b-0077-4905-9d97-2b7b3651221f', 1, 'e5f3a2f1-e8ba-4d9a-988b-9a4883387862', true);
INSERT INTO public.participants VALUES ('e5bc8453-36a9-48d6-9f24-562e257a9697', 'f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', 1, 'e5f3a2f1-e8ba-4d9a-988b-9a4883387862', false);
INSERT INTO public.participants VALUES ('bdafee75-54bb-4477-b5f3-f96e398797ee', '7867e45b-0077-4905-9d97-2b7b3651221f', 1, '723e979b-1c77-4e52-bb75-2afe2e6f5cfb', true);
INSERT INTO public.participants VALUES ('76f4bf1f-8925-4ab4-96fb-8f44a91a55f2', '76e1643b-9c7d-435c-9654-0721de416e95', 1, '43763232-f103-4e24-a147-1bf14954cff3', true);
INSERT INTO public.participants VALUES ('76f4bf1f-8925-4ab4-96fb-8f44a91a55f2', '78b67247-6745-4ac1-be62-297df41d7d98', 1, '43763232-f103-4e24-a147-1bf14954cff3', true);
INSERT INTO public.participants VALUES ('26dbf5d2-f2a4-4897-a342-c4a36edbdead', '76e1643b-9c7d-435c-9654-0721de416e95', 1, '71d66220-05b7-4bca-a63a-77a76676d739', true);
INSERT INTO public.participants VALUES ('154e4ad7-522e-45be-94c5-4907ba8bb261', '76e1643b-9c7d-435c-9654-0721de416e95', 1, 'effd5fda-ff38-4700-b967-8e389ddb3cd5', true);
INSERT INTO public.participants VALUES ('c7d3bd12-d1d2-444b-b3a9-a479d2e753fc', '78b67247-6745-4ac1-be62-297df41d7d98', 1, '20414f6c-4709-42a2-8c94-0d049fab064c', true);
INSERT INTO public.participants VALUES ('9db13a70-fd94-4019-bacc-8c10cc5ac867', 'f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', 1, '20414f6c-4709-42a2-8c94-0d049fab064c', true);
INSERT INTO public.payment_allocations VALUES ('5886e53a-b49f-4dd7-aa7b-2792cd230a45', '0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f', 8000, 4000);
INSERT INTO public.payment_allocations VALUES ('65151d46-5825-4673-9ffc-18b3e4a688a5', '4a032f48-47fb-490f-8a39-d35468e6eb26', 4000, 0);
INSERT INTO public.payment_allocations VALUES ('12ed58aa-d4d1-4654-b439-c463912d73be', 'bcc8da83-6ad9-4c01-9b91-b3a84993aa3c', 1000, 0);
INSERT INTO public.payment_allocations VALUES ('8249327e-7fd6-4d5b-bbf4-e93e97f9d1ce', '6fab34ed-7ac1-4db6-9fa1-36bf9b4f2532', 2125, 0);
INSERT INTO public.payments VALUES ('5886e53a-b49f-4dd7-aa7b-2792cd230a45', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', '2b51b24d-c493-478b-8cda-958125155cc5', 'card', 'succeeded', 8000, 'USD', 'visa', '4242', '5886e53a-b49f-4dd7-aa7b-2792cd230a45', NULL, '', '2027-01-12 15:00:10+00');
INSERT INTO public.payments VALUES ('65151d46-5825-4673-9ffc-18b3e4a688a5', '68457914-fe69-4809-a492-c46c48de430a', '07c39372-e2b3-4ac3-a8c2-335ac881a13c', '2cc792e8-c294-4cdb-856f-48d2a515f494', 'card', 'pending', 4000, 'USD', 'visa', '0119', NULL, NULL, '', '2027-01-12 15:00:45+00');
INSERT INTO public.payments VALUES ('12ed58aa-d4d1-4654-b439-c463912d73be', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', '65b91bce-6249-474a-b414-3ec0413078ad', 'card', 'succeeded', 1000, 'USD', 'visa', '4242', '12ed58aa-d4d1-4654-b439-c463912d73be', NULL, '', '2027-01-12 15:00:50+00');
INSERT INTO public.payments VALUES ('8249327e-7fd6-4d5b-bbf4-e93e97f9d1ce', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', NULL, 'card', 'succeeded', 2125, 'USD', 'visa', '4242', '8249327e-7fd6-4d5b-bbf4-e93e97f9d1ce', NULL, '', '2027-01-12 15:01:05+00');
INSERT INTO public.persons VALUES ('76e1643b-9c7d-435c-9654-0721de416e95', 'f5c5bffa-7e31-454f-898b-be92e811e549', '100101', 'Dana', 'Whitfield', '1986-07-13', 'self', NULL, NULL, NULL, 0, NULL);
INSERT INTO public.persons VALUES ('2f93fd0b-70c4-476f-972f-aaf17c391b72', '254b7548-00ad-4d12-9df6-6ec21d7a1229', '100201', 'Elena', 'Castillo', '1986-07-13', 'self', NULL, NULL, NULL, 0, NULL);
INSERT INTO public.persons VALUES ('7867e45b-0077-4905-9d97-2b7b3651221f', '68457914-fe69-4809-a492-c46c48de430a', '100301', 'Noor', 'Haddad', '1986-07-13', 'self', NULL, NULL, NULL, 0, NULL);
INSERT INTO public.persons VALUES ('876c0257-f549-48a4-b1cc-df8bf0c6779a', 'cdf51486-6ee7-43f8-9149-66c77e69f09e', '100401', 'Sam', 'Lindqvist', '1986-07-13', 'self', NULL, NULL, NULL, 0, NULL);
INSERT INTO public.persons VALUES ('78b67247-6745-4ac1-be62-297df41d7d98', 'f5c5bffa-7e31-454f-898b-be92e811e549', '100102', 'Ava', 'Whitfield', '2017-07-13', 'child', NULL, NULL, NULL, 1, NULL);
INSERT INTO public.persons VALUES ('f00286fe-a4b9-4b45-9cc2-1cfe9d2f03b2', 'f5c5bffa-7e31-454f-898b-be92e811e549', '100103', 'Theo', 'Whitfield', '2021-07-13', 'child', NULL, NULL, NULL, 2, NULL);
INSERT INTO public.processed_marks VALUES ('77c0304a-2962-4589-aed3-094092a792e4', '2027-01-12 15:01:20+00');
INSERT INTO public.processed_marks VALUES ('c0042a3d-1413-4404-93c3-edab6ac6cfea', '2027-01-12 15:01:20+00');
INSERT INTO public.processed_marks VALUES ('4ec3d8b2-e83b-4e1a-b7ae-f987b8944c61', '2027-01-12 15:01:20+00');
INSERT INTO public.refunds VALUES ('b28275c6-c08f-4604-a5b7-96d577dc195a', '5886e53a-b49f-4dd7-aa7b-2792cd230a45', '0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f', 4000, 'succeeded', '2027-01-12 15:00:15+00', '2027-01-12 15:00:15+00');
INSERT INTO public.registrations VALUES ('fb3be73d-c8bc-4d90-85bf-6a95ff6bb55a', 'c8f421d5-d30b-47c9-80a1-fdc97f34b01e', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', NULL, 'confirmed', 1, NULL, NULL, NULL, '2027-01-12 15:00:10+00', NULL, 4000, '0ee4ef02-a680-4c5e-ad7b-2f0010a30d0f');
INSERT INTO public.registrations VALUES ('357fd25d-0b78-43c5-97a1-fd98c93ae877', 'd32431d7-93db-4ffb-8ed2-bb4d5c68531f', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', NULL, 'pending_payment', 1, '2027-01-12 15:15:20+00', NULL, NULL, '2027-01-12 15:00:20+00', NULL, NULL, NULL);
INSERT INTO public.registrations VALUES ('81da415d-2db7-4005-b0f6-070d714c39c2', 'e5f3a2f1-e8ba-4d9a-988b-9a4883387862', '68457914-fe69-4809-a492-c46c48de430a', '07c39372-e2b3-4ac3-a8c2-335ac881a13c', 'bff7ef5b-db1f-401b-80dc-f920aee1084d', 'waitlisted', 1, NULL, 2, NULL, '2027-01-12 15:00:35+00', NULL, NULL, NULL);
INSERT INTO public.registrations VALUES ('e5bc8453-36a9-48d6-9f24-562e257a9697', 'e5f3a2f1-e8ba-4d9a-988b-9a4883387862', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', NULL, 'cancelled', 1, NULL, NULL, NULL, '2027-01-12 15:00:25+00', NULL, NULL, NULL);
INSERT INTO public.registrations VALUES ('f4144345-35fc-41db-8925-e4109a0be722', 'e5f3a2f1-e8ba-4d9a-988b-9a4883387862', '254b7548-00ad-4d12-9df6-6ec21d7a1229', '68aa2532-6a42-4070-8bc7-30b2053ecd8f', '085879be-7335-4f1f-a97b-08380d0f1062', 'waitlisted', 1, NULL, 1, '2027-01-13 15:00:40+00', '2027-01-12 15:00:30+00', NULL, NULL, NULL);
INSERT INTO public.registrations VALUES ('bdafee75-54bb-4477-b5f3-f96e398797ee', '723e979b-1c77-4e52-bb75-2afe2e6f5cfb', '68457914-fe69-4809-a492-c46c48de430a', '07c39372-e2b3-4ac3-a8c2-335ac881a13c', NULL, 'pending_payment', 1, NULL, NULL, NULL, '2027-01-12 15:00:45+00', '2027-01-12 15:15:45+00', 4000, '4a032f48-47fb-490f-8a39-d35468e6eb26');
INSERT INTO public.registrations VALUES ('76f4bf1f-8925-4ab4-96fb-8f44a91a55f2', '43763232-f103-4e24-a147-1bf14954cff3', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'f2af2664-4fd1-4228-a03b-d9b7139d06fa', 'confirmed', 2, NULL, NULL, NULL, '2027-01-12 15:00:50+00', NULL, 500, 'bcc8da83-6ad9-4c01-9b91-b3a84993aa3c');
INSERT INTO public.registrations VALUES ('26dbf5d2-f2a4-4897-a342-c4a36edbdead', '71d66220-05b7-4bca-a63a-77a76676d739', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', '4f8ba91e-aa26-4fb9-b65b-873bbeeed157', 'confirmed', 1, NULL, NULL, NULL, '2027-01-12 15:00:55+00', NULL, NULL, NULL);
INSERT INTO public.registrations VALUES ('154e4ad7-522e-45be-94c5-4907ba8bb261', 'effd5fda-ff38-4700-b967-8e389ddb3cd5', 'f5c5bffa-7e31-454f-898b-be92e811e549', 'fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'f5c44399-6468-4983-bb13-4a81d319a7aa', 'approved', 1, NULL, NULL, NULL, '2027-01-12 15:01:00+00', NULL, NULL, '6fab34ed-7ac1-4db6-9fa1-36bf9b4f2532');
INSERT INTO public.registrations VALUES ('c7d3bd12-d1d2-444b-b3a9-a479d2e753fc', '20414f6c-4709-42a2-8c94-0d049fab064c', 'f5c5bffa-7e31-454f-898b-be92e811e549', NULL, NULL, 'confirmed', 1, NULL, NULL, NULL, '2027-01-12 15:01:10+00', NULL, NULL, NULL);
INSERT INTO public.registrations VALUES ('9db13a70-fd94-4019-bacc-8c10cc5ac867', '20414f6c-4709-42a2-8c94-0d049fab064c', 'f5c5bffa-7e31-454f-898b-be92e811e549', NULL, NULL, 'confirmed', 1, NULL, NULL, NULL, '2027-01-12 15:01:15+00', NULL, NULL, NULL);
INSERT INTO public.rental_terms VALUES ('e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', true, '', 3500, 20, 25, 48);
INSERT INTO public.rentals VALUES ('154e4ad7-522e-45be-94c5-4907ba8bb261', 'Pickup basketball', 10, 2, 3500, '[{"name": "Scoreboard", "price_cents": 1500}]', 'deposit', 2125, '9f4f301a-ac13-4895-8356-bed24a7911b8', NULL);
INSERT INTO public.safety_sheet_downloads VALUES ('a14b9014-0b00-42e1-ab6c-5ce2a41bb289', 'cc4f1beb-3f6e-41a1-8b5d-18ba6b6ae1b4', 'b0154613-4a7f-4418-80bd-0b701539becf', '2027-01-12 15:01:25+00');
INSERT INTO public.spaces VALUES ('e7128ca8-21d5-4ea6-a3a2-452fa3d42bd3', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', 'court', 'Court 2');
INSERT INTO public.staff_assignments VALUES ('cc4f1beb-3f6e-41a1-8b5d-18ba6b6ae1b4', 'b0154613-4a7f-4418-80bd-0b701539becf');
INSERT INTO public.tickets VALUES ('bc1ad574-ebfa-4208-b2a9-6c230ae86dd2', '76f4bf1f-8925-4ab4-96fb-8f44a91a55f2', '76e1643b-9c7d-435c-9654-0721de416e95', 'U4OHA0MRwc1q22C23EoWKE9M', NULL, NULL, NULL, NULL);
INSERT INTO public.tickets VALUES ('fd1e5ed2-b89a-4755-b240-ecacbbe6cf0e', '76f4bf1f-8925-4ab4-96fb-8f44a91a55f2', '78b67247-6745-4ac1-be62-297df41d7d98', '5uQg4bTJwO8bddnEmbGxMU9b', NULL, NULL, NULL, NULL);
INSERT INTO public.users VALUES ('fd6d3749-abc0-4fef-a3e2-c4f41dc13801', 'c902ee8f-a4f4-4c1e-8111-a005a1bf0a54', '76e1643b-9c7d-435c-9654-0721de416e95', 'dana@example.org', '$bcrypt-sha256$v=2,t=2b,r=4$SpwpdwXz9tZsIX/zKXv8Iu$DJLDU/PvjSPIOEnBU8wUxtNa5kJcFTm', true, '{member}', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, false, 'en');
INSERT INTO public.users VALUES ('68aa2532-6a42-4070-8bc7-30b2053ecd8f', '9c155d20-9760-4713-ad1a-d53414ac8514', '2f93fd0b-70c4-476f-972f-aaf17c391b72', 'elena@example.org', '$bcrypt-sha256$v=2,t=2b,r=4$SpwpdwXz9tZsIX/zKXv8Iu$DJLDU/PvjSPIOEnBU8wUxtNa5kJcFTm', true, '{member}', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, false, 'en');
INSERT INTO public.users VALUES ('07c39372-e2b3-4ac3-a8c2-335ac881a13c', 'd031f6e5-1a6f-4cd9-9744-ce6994c430cb', '7867e45b-0077-4905-9d97-2b7b3651221f', 'noor@example.org', '$bcrypt-sha256$v=2,t=2b,r=4$SpwpdwXz9tZsIX/zKXv8Iu$DJLDU/PvjSPIOEnBU8wUxtNa5kJcFTm', true, '{member}', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', NULL, false, 'en');
INSERT INTO public.users VALUES ('b0154613-4a7f-4418-80bd-0b701539becf', '6c5ce5cb-9561-4d93-b66c-29634c08e831', '876c0257-f549-48a4-b1cc-df8bf0c6779a', 'sam@example.org', '$bcrypt-sha256$v=2,t=2b,r=4$SpwpdwXz9tZsIX/zKXv8Iu$DJLDU/PvjSPIOEnBU8wUxtNa5kJcFTm', true, '{member,staff}', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', 'dffafbee-b1ca-457d-ae4c-a14ee84a8ad8', false, 'en');
SELECT pg_catalog.setval('public.form_signatures_sequence_seq', 3, true);
SELECT pg_catalog.setval('public.incident_notes_id_seq', 1, false);
SELECT pg_catalog.setval('public.invoice_lines_id_seq', 8, true);
SELECT pg_catalog.setval('public.invoices_serial_number_seq', 1004, true);
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.occurrences
    ADD CONSTRAINT ex_occurrences_space_overlap EXCLUDE USING gist (space_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE ((cancelled_at IS NULL));
ALTER TABLE ONLY public.admin_account_branches
    ADD CONSTRAINT pk_admin_account_branches PRIMARY KEY (account_id, branch_id);
ALTER TABLE ONLY public.admin_accounts
    ADD CONSTRAINT pk_admin_accounts PRIMARY KEY (id);
ALTER TABLE ONLY public.admin_sessions
    ADD CONSTRAINT pk_admin_sessions PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.attendance_records
    ADD CONSTRAINT pk_attendance_records PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT pk_audit_entries PRIMARY KEY (id);
ALTER TABLE ONLY public.authorization_codes
    ADD CONSTRAINT pk_authorization_codes PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.branch_updates
    ADD CONSTRAINT pk_branch_updates PRIMARY KEY (id);
ALTER TABLE ONLY public.branches
    ADD CONSTRAINT pk_branches PRIMARY KEY (id);
ALTER TABLE ONLY public.calendar_subscriptions
    ADD CONSTRAINT pk_calendar_subscriptions PRIMARY KEY (user_id);
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT pk_cards PRIMARY KEY (id);
ALTER TABLE ONLY public.class_series
    ADD CONSTRAINT pk_class_series PRIMARY KEY (id);
ALTER TABLE ONLY public.closures
    ADD CONSTRAINT pk_closures PRIMARY KEY (id);
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT pk_contacts PRIMARY KEY (id);
ALTER TABLE ONLY public.deletion_requests
    ADD CONSTRAINT pk_deletion_requests PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT pk_devices PRIMARY KEY (token);
ALTER TABLE ONLY public.extras
    ADD CONSTRAINT pk_extras PRIMARY KEY (id);
ALTER TABLE ONLY public.form_signatures
    ADD CONSTRAINT pk_form_signatures PRIMARY KEY (id);
ALTER TABLE ONLY public.form_versions
    ADD CONSTRAINT pk_form_versions PRIMARY KEY (id);
ALTER TABLE ONLY public.forms
    ADD CONSTRAINT pk_forms PRIMARY KEY (id);
ALTER TABLE ONLY public.health_confirmations
    ADD CONSTRAINT pk_health_confirmations PRIMARY KEY (registration_id, person_id);
ALTER TABLE ONLY public.health_records
    ADD CONSTRAINT pk_health_records PRIMARY KEY (person_id);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT pk_households PRIMARY KEY (id);
ALTER TABLE ONLY public.immunizations
    ADD CONSTRAINT pk_immunizations PRIMARY KEY (id);
ALTER TABLE ONLY public.incident_notes
    ADD CONSTRAINT pk_incident_notes PRIMARY KEY (id);
ALTER TABLE ONLY public.incident_photos
    ADD CONSTRAINT pk_incident_photos PRIMARY KEY (incident_id, upload_id);
ALTER TABLE ONLY public.incidents
    ADD CONSTRAINT pk_incidents PRIMARY KEY (id);
ALTER TABLE ONLY public.invoice_lines
    ADD CONSTRAINT pk_invoice_lines PRIMARY KEY (id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT pk_invoices PRIMARY KEY (id);
ALTER TABLE ONLY public.member_imports
    ADD CONSTRAINT pk_member_imports PRIMARY KEY (id);
ALTER TABLE ONLY public.membership_types
    ADD CONSTRAINT pk_membership_types PRIMARY KEY (id);
ALTER TABLE ONLY public.notification_preferences
    ADD CONSTRAINT pk_notification_preferences PRIMARY KEY (user_id, category);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT pk_notifications PRIMARY KEY (id);
ALTER TABLE ONLY public.occurrences
    ADD CONSTRAINT pk_occurrences PRIMARY KEY (id);
ALTER TABLE ONLY public.offering_forms
    ADD CONSTRAINT pk_offering_forms PRIMARY KEY (offering_id, form_id);
ALTER TABLE ONLY public.offerings
    ADD CONSTRAINT pk_offerings PRIMARY KEY (id);
ALTER TABLE ONLY public.opening_hours
    ADD CONSTRAINT pk_opening_hours PRIMARY KEY (id);
ALTER TABLE ONLY public.outbox_messages
    ADD CONSTRAINT pk_outbox_messages PRIMARY KEY (id);
ALTER TABLE ONLY public.participants
    ADD CONSTRAINT pk_participants PRIMARY KEY (registration_id, person_id);
ALTER TABLE ONLY public.password_links
    ADD CONSTRAINT pk_password_links PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.payment_allocations
    ADD CONSTRAINT pk_payment_allocations PRIMARY KEY (payment_id, invoice_id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT pk_payments PRIMARY KEY (id);
ALTER TABLE ONLY public.persons
    ADD CONSTRAINT pk_persons PRIMARY KEY (id);
ALTER TABLE ONLY public.processed_marks
    ADD CONSTRAINT pk_processed_marks PRIMARY KEY (client_id);
ALTER TABLE ONLY public.refresh_token_families
    ADD CONSTRAINT pk_refresh_token_families PRIMARY KEY (id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT pk_refresh_tokens PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT pk_refunds PRIMARY KEY (id);
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT pk_registrations PRIMARY KEY (id);
ALTER TABLE ONLY public.rental_terms
    ADD CONSTRAINT pk_rental_terms PRIMARY KEY (space_id);
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT pk_rentals PRIMARY KEY (registration_id);
ALTER TABLE ONLY public.roster_submissions
    ADD CONSTRAINT pk_roster_submissions PRIMARY KEY (occurrence_id);
ALTER TABLE ONLY public.safety_sheet_downloads
    ADD CONSTRAINT pk_safety_sheet_downloads PRIMARY KEY (id);
ALTER TABLE ONLY public.spaces
    ADD CONSTRAINT pk_spaces PRIMARY KEY (id);
ALTER TABLE ONLY public.staff_assignments
    ADD CONSTRAINT pk_staff_assignments PRIMARY KEY (occurrence_id, user_id);
ALTER TABLE ONLY public.task_items
    ADD CONSTRAINT pk_task_items PRIMARY KEY (id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT pk_tasks PRIMARY KEY (id);
ALTER TABLE ONLY public.throttle_counters
    ADD CONSTRAINT pk_throttle_counters PRIMARY KEY (key);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT pk_tickets PRIMARY KEY (id);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT pk_uploads PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT pk_users PRIMARY KEY (id);
ALTER TABLE ONLY public.admin_accounts
    ADD CONSTRAINT uq_admin_accounts_email UNIQUE (email);
ALTER TABLE ONLY public.attendance_records
    ADD CONSTRAINT uq_attendance_records_occurrence_id_person_id UNIQUE (occurrence_id, person_id);
ALTER TABLE ONLY public.branches
    ADD CONSTRAINT uq_branches_name UNIQUE (name);
ALTER TABLE ONLY public.calendar_subscriptions
    ADD CONSTRAINT uq_calendar_subscriptions_token UNIQUE (token);
ALTER TABLE ONLY public.extras
    ADD CONSTRAINT uq_extras_space_id_name UNIQUE (space_id, name);
ALTER TABLE ONLY public.form_versions
    ADD CONSTRAINT uq_form_versions_form_id_version UNIQUE (form_id, version);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT uq_households_number UNIQUE (number);
ALTER TABLE ONLY public.incident_notes
    ADD CONSTRAINT uq_incident_notes_incident_id_idempotency_key UNIQUE (incident_id, idempotency_key);
ALTER TABLE ONLY public.incidents
    ADD CONSTRAINT uq_incidents_reporter_id_idempotency_key UNIQUE (reporter_id, idempotency_key);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT uq_invoices_number UNIQUE (number);
ALTER TABLE ONLY public.membership_types
    ADD CONSTRAINT uq_membership_types_name UNIQUE (name);
ALTER TABLE ONLY public.opening_hours
    ADD CONSTRAINT uq_opening_hours_space_id_weekday_opens_at UNIQUE (space_id, weekday, opens_at);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT uq_payments_user_id_idempotency_key UNIQUE (user_id, idempotency_key);
ALTER TABLE ONLY public.persons
    ADD CONSTRAINT uq_persons_member_number UNIQUE (member_number);
ALTER TABLE ONLY public.spaces
    ADD CONSTRAINT uq_spaces_branch_id_name UNIQUE (branch_id, name);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT uq_tickets_code UNIQUE (code);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_auth_subject UNIQUE (auth_subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_email UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_person_id UNIQUE (person_id);
CREATE INDEX ix_admin_sessions_account_id ON public.admin_sessions USING btree (account_id);
CREATE INDEX ix_admin_sessions_expires_at ON public.admin_sessions USING btree (expires_at);
CREATE INDEX ix_attendance_records_person_id ON public.attendance_records USING btree (person_id);
CREATE INDEX ix_audit_entries_branch_id_created_at ON public.audit_entries USING btree (branch_id, created_at);
CREATE INDEX ix_audit_entries_created_at_id ON public.audit_entries USING btree (created_at, id);
CREATE INDEX ix_audit_entries_record_id ON public.audit_entries USING btree (record_id);
CREATE INDEX ix_audit_entries_search ON public.audit_entries USING gin (public.fold_text(action) public.gin_trgm_ops, public.fold_text(record_label) public.gin_trgm_ops);
CREATE INDEX ix_authorization_codes_expires_at ON public.authorization_codes USING btree (expires_at);
CREATE INDEX ix_authorization_codes_user_id ON public.authorization_codes USING btree (user_id);
CREATE INDEX ix_branch_updates_branch_id_posted_at_id ON public.branch_updates USING btree (branch_id, posted_at, id);
CREATE INDEX ix_branch_updates_posted_at ON public.branch_updates USING btree (posted_at);
CREATE INDEX ix_cards_usable_until ON public.cards USING btree (usable_until) WHERE (usable_until IS NOT NULL);
CREATE INDEX ix_cards_user_id ON public.cards USING btree (user_id);
CREATE INDEX ix_class_series_branch_id ON public.class_series USING btree (branch_id);
CREATE INDEX ix_closures_space_id_ends_at ON public.closures USING btree (space_id, ends_at);
CREATE INDEX ix_contacts_person_id ON public.contacts USING btree (person_id);
CREATE INDEX ix_deletion_requests_branch_id ON public.deletion_requests USING btree (branch_id);
CREATE UNIQUE INDEX ix_deletion_requests_user_id ON public.deletion_requests USING btree (user_id) WHERE (completed_at IS NULL);
CREATE INDEX ix_devices_user_id ON public.devices USING btree (user_id);
CREATE INDEX ix_form_signatures_form_version_id ON public.form_signatures USING btree (form_version_id);
CREATE INDEX ix_form_signatures_person_id ON public.form_signatures USING btree (person_id);
CREATE INDEX ix_form_signatures_registration_id ON public.form_signatures USING btree (registration_id);
CREATE INDEX ix_form_signatures_sequence ON public.form_signatures USING btree (sequence);
CREATE INDEX ix_forms_branch_id ON public.forms USING btree (branch_id);
CREATE INDEX ix_households_branch_id ON public.households USING btree (branch_id);
CREATE INDEX ix_households_branch_id_name_id ON public.households USING btree (branch_id, name, id);
CREATE INDEX ix_households_membership_status_name_id ON public.households USING btree (membership_status, name, id);
CREATE INDEX ix_households_name_id ON public.households USING btree (name, id);
CREATE INDEX ix_households_search ON public.households USING gin (public.fold_text(name) public.gin_trgm_ops, public.fold_text(number) public.gin_trgm_ops);
CREATE INDEX ix_immunizations_person_id ON public.immunizations USING btree (person_id);
CREATE INDEX ix_immunizations_upload_id ON public.immunizations USING btree (upload_id);
CREATE INDEX ix_incident_notes_author_id ON public.incident_notes USING btree (author_id);
CREATE INDEX ix_incident_photos_upload_id ON public.incident_photos USING btree (upload_id);
CREATE INDEX ix_incidents_branch_id_occurred_at_id ON public.incidents USING btree (branch_id, occurred_at, id);
CREATE INDEX ix_incidents_branch_id_status_occurred_at_id ON public.incidents USING btree (branch_id, status, occurred_at, id);
CREATE INDEX ix_incidents_occurrence_id ON public.incidents USING btree (occurrence_id);
CREATE INDEX ix_incidents_status_occurred_at ON public.incidents USING btree (status, occurred_at);
CREATE INDEX ix_invoice_lines_invoice_id ON public.invoice_lines USING btree (invoice_id);
CREATE INDEX ix_invoices_branch_id_serial_number ON public.invoices USING btree (branch_id, serial_number);
CREATE INDEX ix_invoices_household_id_issued_at_serial_number ON public.invoices USING btree (household_id, issued_at, serial_number);
CREATE INDEX ix_invoices_search ON public.invoices USING gin (public.fold_text(number) public.gin_trgm_ops, public.fold_text(description) public.gin_trgm_ops);
CREATE INDEX ix_invoices_serial_number ON public.invoices USING btree (serial_number);
CREATE INDEX ix_invoices_status_serial_number ON public.invoices USING btree (status, serial_number);
CREATE INDEX ix_member_imports_created_at_id ON public.member_imports USING btree (created_at, id);
CREATE INDEX ix_notifications_unread ON public.notifications USING btree (user_id) WHERE (read_at IS NULL);
CREATE INDEX ix_notifications_user_id_created_at_id ON public.notifications USING btree (user_id, created_at, id);
CREATE INDEX ix_occurrences_offering_id ON public.occurrences USING btree (offering_id);
CREATE INDEX ix_occurrences_space_id_starts_at ON public.occurrences USING btree (space_id, starts_at);
CREATE INDEX ix_occurrences_starts_at ON public.occurrences USING btree (starts_at);
CREATE INDEX ix_offering_forms_form_id ON public.offering_forms USING btree (form_id);
CREATE INDEX ix_offerings_ends_at ON public.offerings USING btree (ends_at);
CREATE INDEX ix_offerings_kind_branch_id_starts_at_ends_at ON public.offerings USING btree (kind, branch_id, starts_at, ends_at);
CREATE INDEX ix_offerings_kind_ends_at ON public.offerings USING btree (kind, ends_at);
CREATE INDEX ix_offerings_kind_starts_at_ends_at ON public.offerings USING btree (kind, starts_at, ends_at);
CREATE INDEX ix_offerings_photo_id ON public.offerings USING btree (photo_id);
CREATE INDEX ix_offerings_search ON public.offerings USING gin (public.fold_text(title) public.gin_trgm_ops);
CREATE INDEX ix_offerings_series_id_ends_at ON public.offerings USING btree (series_id, ends_at);
CREATE INDEX ix_outbox_messages_next_attempt_at ON public.outbox_messages USING btree (next_attempt_at);
CREATE INDEX ix_participants_person_id ON public.participants USING btree (person_id);
CREATE INDEX ix_password_links_expires_at ON public.password_links USING btree (expires_at);
CREATE INDEX ix_password_links_user_id ON public.password_links USING btree (user_id);
CREATE INDEX ix_payment_allocations_invoice_id ON public.payment_allocations USING btree (invoice_id);
CREATE INDEX ix_payments_created_at ON public.payments USING btree (created_at);
CREATE INDEX ix_payments_household_id_created_at_id ON public.payments USING btree (household_id, created_at, id);
CREATE INDEX ix_payments_status_created_at ON public.payments USING btree (status, created_at);
CREATE INDEX ix_persons_household_id ON public.persons USING btree (household_id);
CREATE INDEX ix_persons_last_name_first_name_id ON public.persons USING btree (last_name, first_name, id);
CREATE INDEX ix_persons_search ON public.persons USING gin (public.fold_text(first_name) public.gin_trgm_ops, public.fold_text(last_name) public.gin_trgm_ops, public.fold_text(member_number) public.gin_trgm_ops, public.fold_text(email) public.gin_trgm_ops);
CREATE INDEX ix_processed_marks_processed_at ON public.processed_marks USING btree (processed_at);
CREATE INDEX ix_refresh_token_families_user_id ON public.refresh_token_families USING btree (user_id);
CREATE INDEX ix_refresh_tokens_expires_at ON public.refresh_tokens USING btree (expires_at);
CREATE INDEX ix_refresh_tokens_family_id ON public.refresh_tokens USING btree (family_id);
CREATE INDEX ix_refunds_completed_at ON public.refunds USING btree (completed_at);
CREATE INDEX ix_refunds_created_at_id ON public.refunds USING btree (created_at, id);
CREATE INDEX ix_refunds_invoice_id ON public.refunds USING btree (invoice_id);
CREATE INDEX ix_refunds_payment_id ON public.refunds USING btree (payment_id);
CREATE INDEX ix_refunds_status_created_at ON public.refunds USING btree (status, created_at);
CREATE INDEX ix_registrations_created_at_id ON public.registrations USING btree (created_at, id);
CREATE INDEX ix_registrations_hold_expires_at ON public.registrations USING btree (hold_expires_at) WHERE (hold_expires_at IS NOT NULL);
CREATE INDEX ix_registrations_household_id ON public.registrations USING btree (household_id);
CREATE INDEX ix_registrations_invoice_id ON public.registrations USING btree (invoice_id);
CREATE INDEX ix_registrations_offering_id_status_waitlist_sequence ON public.registrations USING btree (offering_id, status, waitlist_sequence);
CREATE INDEX ix_registrations_requested ON public.registrations USING btree (offering_id) WHERE ((status)::text = 'requested'::text);
CREATE INDEX ix_registrations_status_created_at ON public.registrations USING btree (status, created_at);
CREATE INDEX ix_registrations_waitlisted ON public.registrations USING btree (offering_id) WHERE (waitlist_sequence IS NOT NULL);
CREATE INDEX ix_rentals_card_id ON public.rentals USING btree (card_id);
CREATE INDEX ix_safety_sheet_downloads_downloaded_at ON public.safety_sheet_downloads USING btree (downloaded_at);
CREATE INDEX ix_safety_sheet_downloads_occurrence_id ON public.safety_sheet_downloads USING btree (occurrence_id);
CREATE INDEX ix_safety_sheet_downloads_user_id ON public.safety_sheet_downloads USING btree (user_id);
CREATE INDEX ix_staff_assignments_user_id ON public.staff_assignments USING btree (user_id);
CREATE INDEX ix_task_items_task_id ON public.task_items USING btree (task_id);
CREATE INDEX ix_tasks_assignee_id_status_due_at_id ON public.tasks USING btree (assignee_id, status, due_at, id);
CREATE INDEX ix_tasks_branch_id_due_at ON public.tasks USING btree (branch_id, due_at);
CREATE INDEX ix_tasks_status_completed_at ON public.tasks USING btree (status, completed_at);
CREATE INDEX ix_tickets_registration_id ON public.tickets USING btree (registration_id);
CREATE INDEX ix_uploads_uploader_id ON public.uploads USING btree (uploader_id);
CREATE INDEX ix_users_disabled ON public.users USING btree (person_id) WHERE (NOT is_active);
CREATE INDEX ix_users_invited ON public.users USING btree (person_id) WHERE (password_hash IS NULL);
CREATE INDEX ix_users_staff_branch_id ON public.users USING btree (staff_branch_id);
CREATE UNIQUE INDEX uq_participants_active_person ON public.participants USING btree (offering_id, person_id) WHERE is_active;
CREATE TRIGGER publish_access_revocation AFTER UPDATE OF is_active, auth_subject ON public.users FOR EACH ROW WHEN (((NOT new.is_active) OR (new.auth_subject <> old.auth_subject))) EXECUTE FUNCTION public.publish_user_event();
CREATE TRIGGER publish_notification AFTER INSERT OR UPDATE OF read_at ON public.notifications FOR EACH ROW EXECUTE FUNCTION public.publish_user_event();
CREATE TRIGGER publish_user_deletion AFTER DELETE ON public.users FOR EACH ROW EXECUTE FUNCTION public.publish_user_event();
ALTER TABLE ONLY public.admin_account_branches
    ADD CONSTRAINT fk_admin_account_branches_account_id FOREIGN KEY (account_id) REFERENCES public.admin_accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.admin_account_branches
    ADD CONSTRAINT fk_admin_account_branches_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.admin_sessions
    ADD CONSTRAINT fk_admin_sessions_account_id FOREIGN KEY (account_id) REFERENCES public.admin_accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.attendance_records
    ADD CONSTRAINT fk_attendance_records_occurrence_id FOREIGN KEY (occurrence_id) REFERENCES public.occurrences(id);
ALTER TABLE ONLY public.attendance_records
    ADD CONSTRAINT fk_attendance_records_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.attendance_records
    ADD CONSTRAINT fk_attendance_records_released_by_user_id FOREIGN KEY (released_by_user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.attendance_records
    ADD CONSTRAINT fk_attendance_records_taken_by_user_id FOREIGN KEY (taken_by_user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT fk_audit_entries_account_id FOREIGN KEY (account_id) REFERENCES public.admin_accounts(id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT fk_audit_entries_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.authorization_codes
    ADD CONSTRAINT fk_authorization_codes_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.branch_updates
    ADD CONSTRAINT fk_branch_updates_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.calendar_subscriptions
    ADD CONSTRAINT fk_calendar_subscriptions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT fk_cards_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.class_series
    ADD CONSTRAINT fk_class_series_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.class_series
    ADD CONSTRAINT fk_class_series_space_id FOREIGN KEY (space_id) REFERENCES public.spaces(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.closures
    ADD CONSTRAINT fk_closures_space_id FOREIGN KEY (space_id) REFERENCES public.spaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT fk_contacts_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.deletion_requests
    ADD CONSTRAINT fk_deletion_requests_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.deletion_requests
    ADD CONSTRAINT fk_deletion_requests_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT fk_devices_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.extras
    ADD CONSTRAINT fk_extras_space_id FOREIGN KEY (space_id) REFERENCES public.spaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.form_signatures
    ADD CONSTRAINT fk_form_signatures_form_version_id FOREIGN KEY (form_version_id) REFERENCES public.form_versions(id);
ALTER TABLE ONLY public.form_signatures
    ADD CONSTRAINT fk_form_signatures_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.form_signatures
    ADD CONSTRAINT fk_form_signatures_registration_id FOREIGN KEY (registration_id) REFERENCES public.registrations(id);
ALTER TABLE ONLY public.form_signatures
    ADD CONSTRAINT fk_form_signatures_signed_by_user_id FOREIGN KEY (signed_by_user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.form_versions
    ADD CONSTRAINT fk_form_versions_form_id FOREIGN KEY (form_id) REFERENCES public.forms(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.forms
    ADD CONSTRAINT fk_forms_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.health_confirmations
    ADD CONSTRAINT fk_health_confirmations_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.health_confirmations
    ADD CONSTRAINT fk_health_confirmations_registration_id FOREIGN KEY (registration_id) REFERENCES public.registrations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.health_records
    ADD CONSTRAINT fk_health_records_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT fk_households_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT fk_households_membership_type_id FOREIGN KEY (membership_type_id) REFERENCES public.membership_types(id);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT fk_households_primary_person_id FOREIGN KEY (primary_person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.immunizations
    ADD CONSTRAINT fk_immunizations_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.immunizations
    ADD CONSTRAINT fk_immunizations_upload_id FOREIGN KEY (upload_id) REFERENCES public.uploads(id);
ALTER TABLE ONLY public.incident_notes
    ADD CONSTRAINT fk_incident_notes_author_id FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.incident_notes
    ADD CONSTRAINT fk_incident_notes_incident_id FOREIGN KEY (incident_id) REFERENCES public.incidents(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.incident_photos
    ADD CONSTRAINT fk_incident_photos_incident_id FOREIGN KEY (incident_id) REFERENCES public.incidents(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.incident_photos
    ADD CONSTRAINT fk_incident_photos_upload_id FOREIGN KEY (upload_id) REFERENCES public.uploads(id);
ALTER TABLE ONLY public.incidents
    ADD CONSTRAINT fk_incidents_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.incidents
    ADD CONSTRAINT fk_incidents_occurrence_id FOREIGN KEY (occurrence_id) REFERENCES public.occurrences(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.incidents
    ADD CONSTRAINT fk_incidents_reporter_id FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.invoice_lines
    ADD CONSTRAINT fk_invoice_lines_invoice_id FOREIGN KEY (invoice_id) REFERENCES public.invoices(id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT fk_invoices_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT fk_invoices_household_id FOREIGN KEY (household_id) REFERENCES public.households(id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT fk_invoices_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.notification_preferences
    ADD CONSTRAINT fk_notification_preferences_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT fk_notifications_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.occurrences
    ADD CONSTRAINT fk_occurrences_offering_id FOREIGN KEY (offering_id) REFERENCES public.offerings(id);
ALTER TABLE ONLY public.occurrences
    ADD CONSTRAINT fk_occurrences_space_id FOREIGN KEY (space_id) REFERENCES public.spaces(id);
ALTER TABLE ONLY public.offering_forms
    ADD CONSTRAINT fk_offering_forms_form_id FOREIGN KEY (form_id) REFERENCES public.forms(id);
ALTER TABLE ONLY public.offering_forms
    ADD CONSTRAINT fk_offering_forms_offering_id FOREIGN KEY (offering_id) REFERENCES public.offerings(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.offerings
    ADD CONSTRAINT fk_offerings_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.offerings
    ADD CONSTRAINT fk_offerings_photo_id FOREIGN KEY (photo_id) REFERENCES public.uploads(id);
ALTER TABLE ONLY public.offerings
    ADD CONSTRAINT fk_offerings_series_id FOREIGN KEY (series_id) REFERENCES public.class_series(id);
ALTER TABLE ONLY public.opening_hours
    ADD CONSTRAINT fk_opening_hours_space_id FOREIGN KEY (space_id) REFERENCES public.spaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.participants
    ADD CONSTRAINT fk_participants_offering_id FOREIGN KEY (offering_id) REFERENCES public.offerings(id);
ALTER TABLE ONLY public.participants
    ADD CONSTRAINT fk_participants_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.participants
    ADD CONSTRAINT fk_participants_registration_id FOREIGN KEY (registration_id) REFERENCES public.registrations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.password_links
    ADD CONSTRAINT fk_password_links_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.payment_allocations
    ADD CONSTRAINT fk_payment_allocations_invoice_id FOREIGN KEY (invoice_id) REFERENCES public.invoices(id);
ALTER TABLE ONLY public.payment_allocations
    ADD CONSTRAINT fk_payment_allocations_payment_id FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT fk_payments_household_id FOREIGN KEY (household_id) REFERENCES public.households(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT fk_payments_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.persons
    ADD CONSTRAINT fk_persons_household_id FOREIGN KEY (household_id) REFERENCES public.households(id);
ALTER TABLE ONLY public.refresh_token_families
    ADD CONSTRAINT fk_refresh_token_families_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT fk_refresh_tokens_family_id FOREIGN KEY (family_id) REFERENCES public.refresh_token_families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT fk_refunds_invoice_id FOREIGN KEY (invoice_id) REFERENCES public.invoices(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT fk_refunds_payment_id FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT fk_registrations_created_by_user_id FOREIGN KEY (created_by_user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT fk_registrations_household_id FOREIGN KEY (household_id) REFERENCES public.households(id);
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT fk_registrations_invoice_id FOREIGN KEY (invoice_id) REFERENCES public.invoices(id);
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT fk_registrations_offering_id FOREIGN KEY (offering_id) REFERENCES public.offerings(id);
ALTER TABLE ONLY public.rental_terms
    ADD CONSTRAINT fk_rental_terms_space_id FOREIGN KEY (space_id) REFERENCES public.spaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT fk_rentals_card_id FOREIGN KEY (card_id) REFERENCES public.cards(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT fk_rentals_registration_id FOREIGN KEY (registration_id) REFERENCES public.registrations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.roster_submissions
    ADD CONSTRAINT fk_roster_submissions_occurrence_id FOREIGN KEY (occurrence_id) REFERENCES public.occurrences(id);
ALTER TABLE ONLY public.roster_submissions
    ADD CONSTRAINT fk_roster_submissions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.safety_sheet_downloads
    ADD CONSTRAINT fk_safety_sheet_downloads_occurrence_id FOREIGN KEY (occurrence_id) REFERENCES public.occurrences(id);
ALTER TABLE ONLY public.safety_sheet_downloads
    ADD CONSTRAINT fk_safety_sheet_downloads_user_id FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.spaces
    ADD CONSTRAINT fk_spaces_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.staff_assignments
    ADD CONSTRAINT fk_staff_assignments_occurrence_id FOREIGN KEY (occurrence_id) REFERENCES public.occurrences(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.staff_assignments
    ADD CONSTRAINT fk_staff_assignments_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.task_items
    ADD CONSTRAINT fk_task_items_task_id FOREIGN KEY (task_id) REFERENCES public.tasks(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_assignee_id FOREIGN KEY (assignee_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_branch_id FOREIGN KEY (branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT fk_tickets_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT fk_tickets_registration_id FOREIGN KEY (registration_id) REFERENCES public.registrations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT fk_tickets_scanned_by_user_id FOREIGN KEY (scanned_by_user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT fk_uploads_uploader_id FOREIGN KEY (uploader_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_home_branch_id FOREIGN KEY (home_branch_id) REFERENCES public.branches(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_person_id FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_staff_branch_id FOREIGN KEY (staff_branch_id) REFERENCES public.branches(id);
