-- Reads values as people type them and spreadsheets save them. Whatever could
-- mean two things is refused.

create function private.plain(typed text) returns text
language sql immutable
return coalesce(lower(private.latin_digits(private.tidy(typed))), '');

create function private.read_date(typed text) returns date
language plpgsql stable as $$
declare
  plain text := regexp_replace(private.plain(typed), '[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? ?am)$', '');
  parts integer[] := regexp_match(regexp_replace(plain, '^(20\d\d)(\d\d)(\d\d)$', '\1-\2-\3'), '^(\d{1,4}) ?[-/.] ?(\d{1,2}) ?[-/.] ?(\d{1,4})$');
begin
  if parts[1] > 1900 then
    return make_date(parts[1], parts[2], parts[3]);
  elsif parts[3] > 1900 and (parts[1] = parts[2] or greatest(parts[1], parts[2]) > 12) then
    return make_date(parts[3], least(parts[1], parts[2]), greatest(parts[1], parts[2]));
  elsif parts is not null then
    raise exception 'The date "%" is ambiguous: its day and month can be read in more than one way. Write it as YYYY-MM-DD.', private.tidy(typed);
  elsif plain ~ '^(\d{1,2}[- ][a-z]{3,9}|[a-z]{3,9} \d{1,2},?)[- ]\d{4}$' then
    return plain::date;
  elsif plain ~ '^\d{1,2}-[a-z]{3}-\d\d$' then
    return to_date(plain, 'DD-Mon-YY');
  end if;
  raise invalid_datetime_format;
exception when data_exception then
  raise exception '"%" is not a date. Write it as YYYY-MM-DD.', private.tidy(typed);
end $$;

create function private.read_time(typed text) returns time
language plpgsql stable as $$
declare
  plain text := replace(replace(private.plain(typed), 'ص', 'am'), 'م', 'pm');
begin
  if plain !~ '^\d{1,2}:\d\d(:\d\d)? ?(am|pm)?$' then
    raise invalid_datetime_format;
  end if;
  return plain::time;
exception when data_exception then
  raise exception '"%" is not a time. Write it as 08:00 or 17:30.', private.tidy(typed);
end $$;

create function private.read_number(typed text) returns numeric
language plpgsql immutable as $$
declare
  plain text := private.plain(typed);
begin
  if plain !~ '^\d{1,4}([.,]\d{1,2})?$' then
    raise exception '"%" is not a number with at most two decimals, such as 20 or 7.5.', private.tidy(coalesce(typed, ''));
  end if;
  return replace(plain, ',', '.')::numeric;
end $$;

create function private.read_yes_no(typed text) returns boolean
language plpgsql immutable as $$
begin
  if private.plain(typed) in ('yes', 'y', 'true', 't', '1', 'نعم', 'بەڵێ') then
    return true;
  elsif private.plain(typed) in ('no', 'n', 'false', 'f', '0', 'لا', 'نەخێر') then
    return false;
  end if;
  raise exception '"%" is neither yes nor no.', private.tidy(typed);
end $$;

-- "Sun-Thu" or "Monday, Wednesday" as numbers, with 0 for Sunday.
create function private.read_weekdays(typed text) returns setof integer
language plpgsql immutable as $$
declare
  names constant text[] := '{sun,mon,tue,wed,thu,fri,sat}';
  part text;
  ends text[];
  first integer;
  last integer;
begin
  foreach part in array regexp_split_to_array(regexp_replace(private.plain(typed), ' ?(-|–| to ) ?', '-', 'g'), '[,;، ]+') loop
    ends := regexp_match(part, '^([a-z]{3})[a-z]*(?:-([a-z]{3})[a-z]*)?$');
    first := array_position(names, ends[1]) - 1;
    last := array_position(names, coalesce(ends[2], ends[1])) - 1;
    if first + last is null then
      raise exception '"%" is not a weekday. Write days like Sun-Thu or Mon, Wed.', part;
    end if;
    return query select (first + step) % 7 from generate_series(0, (last - first + 7) % 7) step;
  end loop;
end $$;

create function private.read_employees(emails text) returns setof uuid
language plpgsql stable as $$
begin
  return query
  select distinct private.employee_by_email(email)
  from regexp_split_to_table(emails, '[,;،\n]') email where private.tidy(email) <> '';
  if not found then
    raise exception 'Give at least one e-mail address.';
  end if;
end $$;

create function private.site_by_name(typed text) returns uuid
language plpgsql stable as $$
declare
  found_id uuid := (select id from public.sites where lower(name) = lower(private.tidy(typed)));
begin
  if found_id is null then
    raise exception 'No site is named "%".', private.tidy(coalesce(typed, ''));
  end if;
  return found_id;
end $$;

create function private.leave_type_by_name(typed text) returns uuid
language plpgsql stable as $$
declare
  ids uuid[] := array(
    select distinct id from public.leave_types, jsonb_each_text(name) where lower(value) = lower(private.tidy(typed)));
begin
  if cardinality(ids) <> 1 then
    raise exception '% leave type is named "%".',
      case cardinality(ids) when 0 then 'No' else 'More than one' end, private.tidy(coalesce(typed, ''));
  end if;
  return ids[1];
end $$;

create function private.counted(amount bigint, noun text) returns text
language sql immutable
return format('%s %s%s', amount, noun, case amount when 1 then '' else 's' end);
