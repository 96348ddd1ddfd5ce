-- HR's jobs that need one of the server's rules. Each is queued for a server,
-- and the statement waits to show what came of it.
create table commands (
  id bigint generated always as identity primary key,
  name text not null,
  arguments jsonb not null,
  requested_by text not null default session_user,
  requested_at timestamptz not null default now(),
  status text not null default 'waiting' check (status in ('waiting', 'done', 'refused')),
  outcome text
);
create index on commands (id) where status = 'waiting';

create function private.announce_command() returns trigger language plpgsql as $$
begin
  notify commands;
  return null;
end $$;

create trigger announce after insert on commands
for each statement execute function private.announce_command();

-- A procedure that commits must run as its caller, so this reads for it.
create function queue_command(name text, arguments jsonb) returns bigint
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  queued bigint;
begin
  if arguments ? 'email' then
    arguments := arguments || jsonb_build_object(
      'employeeId', private.employee_by_email(arguments ->> 'email'),
      'day', private.read_date(arguments ->> 'day'));
  end if;
  insert into commands (name, arguments) values (name, jsonb_strip_nulls(arguments)) returning id into queued;
  return queued;
end $$;

create procedure run_command(name text, arguments jsonb, inout outcome text)
language plpgsql as $$
declare
  queued bigint := public.queue_command(name, arguments);
  command public.commands;
begin
  for attempt in 1..300 loop
    commit;
    perform pg_sleep(0.05);
    select * into command from public.commands where id = queued;
    if command.status = 'refused' then
      raise exception '%', command.outcome;
    elsif command.status = 'done' then
      outcome := command.outcome;
      return;
    end if;
  end loop;
  outcome := format('Not done yet: no server has answered. It will run when one does; see number %s in the commands table.', queued);
end $$;

create procedure decide_request(request_id uuid, decision text, comment text default null, inout outcome text default null)
language plpgsql as $$
begin
  call public.run_command('decide_request', jsonb_build_object('requestId', request_id, 'decision', decision, 'comment', comment), outcome);
end $$;

create procedure undo_leave(request_id uuid, comment text, inout outcome text default null)
language plpgsql as $$
begin
  call public.run_command('undo_leave', jsonb_build_object('requestId', request_id, 'comment', comment), outcome);
end $$;

create procedure accept_punch(punch_id uuid, note text default null, inout outcome text default null)
language plpgsql as $$
begin
  call public.run_command('accept_punch', jsonb_build_object('punchId', punch_id, 'note', note), outcome);
end $$;

create procedure set_aside_punch(punch_id uuid, note text default null, inout outcome text default null)
language plpgsql as $$
begin
  call public.run_command('set_aside_punch', jsonb_build_object('punchId', punch_id, 'note', note), outcome);
end $$;

create procedure correct_day(
  email text, day text, reason text, add text default '', remove uuid[] default '{}', inout outcome text default null
)
language plpgsql as $$
begin
  call public.run_command('correct_day', jsonb_build_object('email', email, 'day', day, 'reason', reason, 'add', add, 'remove', remove), outcome);
end $$;
