-- Someone who has shown that they read mail at this address.
create table private.accounts (
  subject text primary key default gen_random_uuid(),
  email text not null unique
);

create table private.sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table private.sessions (
  id text primary key,
  subject text not null references private.accounts on delete cascade,
  signed_in_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index on private.sessions (subject);

-- Every server drops the session's WebSocket at once.
create function private.announce_session_end() returns trigger
language plpgsql as $$
begin
  perform pg_notify('session_ends', old.id);
  return null;
end
$$;

create trigger announce after delete on private.sessions for each row
execute function private.announce_session_end();

create table private.tokens (
  access_hash text collate "C" primary key,
  refresh_hash text not null,
  -- The refresh token that this pair was given for.
  parent_hash text,
  session_id text not null references private.sessions on delete cascade,
  issued_at timestamptz not null
);
create index on private.tokens (session_id);

create table private.passkeys (
  id uuid primary key,
  subject text not null references private.accounts on delete cascade,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  name text not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on private.passkeys (subject);

create table private.passkey_challenges (
  id uuid primary key,
  challenge text not null,
  -- Null for a sign-in, where nobody is known yet.
  employee_id uuid references employees on delete cascade,
  expires_at timestamptz not null
);

create table private.rate_limits (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);

-- Codes are mailed only to domains that employees have.
create index employees_mail_domain on employees (split_part(email, '@', 2));

-- Removing the account removes its tokens and passkeys for good, so that
-- undoing HR's change does not bring a lost phone back in.
create function private.close_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.accounts where email = old.email;
  delete from private.sign_in_codes where email = old.email;
  if tg_op = 'DELETE' then
    return old;
  end if;
  new.auth_subject := null;
  return new;
end
$$;

-- Triggers fire in name order, and this one must see the tidied address.
create trigger withdraw_sign_in before update on employees for each row
when (new.email <> old.email or (old.active and not new.active))
execute function private.close_account();

create trigger withdraw_sign_in_on_delete after delete on employees for each row
execute function private.close_account();
