-- The company as HR sets it up. The `private` schema is the server's alone.
create schema private;

create table employees (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  email text not null unique,
  timezone text not null,
  manager_id uuid references employees,
  is_manager boolean not null default false,
  active boolean not null default true,
  language text not null default 'en' check (language in ('en', 'ar', 'ckb')),
  auth_subject text unique,
  created_at timestamptz not null default now()
);
create index on employees (manager_id);

create table sites (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null
);

create table employee_sites (
  employee_id uuid not null references employees on delete cascade,
  site_id uuid not null references sites on delete cascade,
  primary key (employee_id, site_id)
);

create table shift_assignments (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid not null references employees on delete cascade,
  site_id uuid not null references sites,
  date date not null,
  start_time time(0) not null,
  end_time time(0) not null,
  timezone text not null,
  starts_at timestamptz not null generated always as (
    (date + start_time) at time zone timezone
  ) stored,
  ends_at timestamptz not null generated always as (
    (date + (end_time <= start_time)::integer + end_time) at time zone timezone
  ) stored
);
create index on shift_assignments (employee_id, date);

create table holidays (
  date date primary key,
  name jsonb not null
);

create table leave_types (
  id uuid primary key default gen_random_uuid(),
  name jsonb not null,
  allow_half_day boolean not null default false
);

create table leave_balances (
  employee_id uuid not null references employees on delete cascade,
  leave_type_id uuid not null references leave_types,
  year integer not null,
  entitled_days numeric(5, 2) not null,
  used_days numeric(5, 2) not null default 0,
  carried_days numeric(5, 2) not null default 0,
  primary key (employee_id, leave_type_id, year)
);

-- Text as people type and paste it: no direction marks, and single spaces.
-- The zero-width non-joiner stays, since Kurdish and Persian names use it.
create function private.tidy(typed text) returns text
language sql immutable parallel safe
return btrim(regexp_replace(
  regexp_replace(typed, '[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]', '', 'g'),
  '[\s\u00a0\u202f]+', ' ', 'g'
));

create function private.latin_digits(typed text) returns text
language sql immutable parallel safe
return translate(typed, '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫', '01234567890123456789.');

-- Also takes an address as a mail program copies it: "Name <a@b>" or "mailto:a@b".
create function private.tidy_email(typed text) returns text
language sql immutable parallel safe
return btrim(regexp_replace(
  lower(private.latin_digits(private.tidy(typed))),
  '^[^<]*<|^mailto:|[\u200c\u200d]', '', 'g'
), ' >,;');

create function private.employee_by_email(typed text) returns uuid
language plpgsql stable as $$
declare
  found_id uuid := (select id from public.employees where email = private.tidy_email(typed));
begin
  if found_id is null then
    raise exception 'No employee has the e-mail address "%".', private.tidy(coalesce(typed, ''));
  end if;
  return found_id;
end $$;
