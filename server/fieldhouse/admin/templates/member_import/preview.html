{{ ui.notice("Nothing is saved yet. Check the names and birth dates, then import.") }}
{% if record.reset_login_count %}
  {{ ui.notice("Logins that a changed email address will sign out: {:,}. They are listed first.".format(record.reset_login_count), "warning") }}
{% endif %}
{% call ui.section("Preview: " ~ record.describe_outcomes()) %}
  {% call(row) ui.table(["Row", "Name", "Date of birth", "Member number", "Household", "Change"], record.preview_rows) %}
    <td>{{ row.row_number }}</td>
    <td><strong>{{ row.name }}</strong></td>
    <td class="nowrap">{{ parse_date(row.date_of_birth) | date }}</td>
    <td>{{ row.member_number }}</td>
    <td class="nowrap">{{ row.household_number }}</td>
    <td>
      {{ ui.tag(row.outcome | label, {"new": "success", "updated": "warning"}.get(row.outcome, "neutral")) }}
      {% if row.description %}<small>{{ row.description | capitalize }}</small>{% endif %}
      {% if row.get("login_note") %}<small>{{ row.login_note }}</small>{% endif %}
    </td>
  {% endcall %}
  {% if record.outcome_counts.values() | sum > record.preview_rows | length %}
    <p class="empty-text">The preview shows {{ record.preview_rows | length }} rows, with updates first. Every row was checked.</p>
  {% endif %}
{% endcall %}
