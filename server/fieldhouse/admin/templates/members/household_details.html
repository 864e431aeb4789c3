{% extends "details.html" %}
{% import "billing/macros.html" as billing with context %}
{% import "members/macros.html" as member %}

{% block title %}{{ record.name }}{% endblock %}
{% block subtitle %}{{ ui.status_tag(record.membership_status) }} {{ record.membership_type }} membership · {{ record.branch }}{% endblock %}

{% block actions %}
  {% if not record.is_closed %}
    {{ ui.button_link("Register", build_view_url("rosters", household=record.number), "primary") }}
    {% if balance_cents %}{{ ui.button_link("Record payment", build_record_url("households", record.id, "record-payment")) }}{% endif %}
    {{ ui.button_link("Add charge", build_record_url("households", record.id, "add-charge")) }}
  {% endif %}
  {% if not (invoices or registrations) and context.has_permission(Permission.MANAGE_BRANCH) %}
    {{ ui.button_link("Delete household", build_record_url("households", record.id, "delete"), "destructive") }}
  {% endif %}
{% endblock %}

{% block content %}
{% if record.is_closed %}{{ ui.notice("This household's data was deleted at its request. Only anonymized invoices are kept.") }}{% endif %}
<div class="columns">
  <div class="stack">
    {% call ui.section("People", [] if record.is_closed else [("Add person", build_record_url("households", record.id, "add-person"))]) %}
      {% call(row) ui.table(["Name", "Born", "Member number", "Login"], members, "Nobody is in this household.") %}
        {% set person, user = row %}
        <td>{% call member.person_link(person) %}{{ member.relationship(person) }}{% endcall %}</td>
        <td class="nowrap">{{ person.date_of_birth | date }}</td>
        <td>{{ person.member_number }}</td>
        <td>
          {% if user %}
            {{ member.login_tag(user) }}
          {% elif person.email %}
            {{ ui.button_link("Invite", build_record_url("people", person.id, "invite")) }}
          {% else %}
            <small>No email</small>
          {% endif %}
        </td>
      {% endcall %}
    {% endcall %}

    {% call ui.section("Upcoming registrations", [("All registrations", build_view_url("registrations", household_id=record.id, status="all"))]) %}
      {% call(registration) ui.table(["Registration", "For", "Status"], registrations, "Nothing is booked.") %}
        {% set offering = registration.offering %}
        <td>
          {{ ui.record_link("registrations", registration, offering.title) }}
          <small>{{ offering.kind | label }} · {{ offering.starts_at | local_datetime(offering.branch.timezone) }}</small>
        </td>
        <td>{{ registration.sorted_participants | map(attribute="person.first_name") | join(", ") }}</td>
        <td>{{ ui.status_tag(registration.status) }}</td>
      {% endcall %}
    {% endcall %}

    {% if weekly_bookings %}
      {% call ui.section("Weekly bookings") %}{% include "registrations/weekly_booking_table.html" %}{% endcall %}
    {% endif %}

    {% call ui.section("Recent invoices", [("Statements", build_record_url("statements", record.id)), ("Payments", build_view_url("payments", household_id=record.id)), ("All invoices", build_view_url("invoices", household_id=record.id, status="all"))]) %}
      {{ billing.invoice_table(invoices) }}
    {% endcall %}
  </div>

  <div class="stack">
    <p class="metric">{{ "Balance due" if context.account.has_all_branches else "Balance due at your branches" }} <strong>{{ balance_cents | money }}</strong></p>
    {% call ui.section("Membership", [] if record.is_closed else [("Edit household", build_record_url("households", record.id, "edit"))]) %}
      {{ ui.detail_list([
        ("Number", record.number),
        ("Type", record.membership_type),
        ("People", members | length ~ " of " ~ record.membership_type.max_household_size),
        ("Status", record.membership_status | label),
        ("Branch", record.branch),
      ]) }}
    {% endcall %}
    {% if not record.is_closed %}{% include "memberships/dues_section.html" %}{% endif %}
    {% call ui.section("Logins") %}
      <ul class="item-list">
        {% for person, user in members if user %}
        <li>{{ ui.record_link("logins", user) }}<small>{{ [person, person.phone] | select | join(" · ") }}</small></li>
        {% else %}
        <li><small>Nobody has been invited to the app yet.</small></li>
        {% endfor %}
      </ul>
    {% endcall %}
  </div>
</div>
{% endblock %}
