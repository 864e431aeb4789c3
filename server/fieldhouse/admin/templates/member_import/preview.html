{{ ui.notice("Nothing is saved yet. Check the names and birth dates, then import.") }}
{% if record.reset_login_count %}
  {{ ui.notice("Logins that a changed email address will sign out: {:,}. They are listed first.".format(record.reset_login_count), "warning") }}
{% endif %}
{% set file_columns = record.layout.get("file_columns", []) %}
{% set renamed_columns %}
  {% for item in file_columns if item.column and item.column != item.heading %}
“{{ item.heading }}” as {{ item.column }}
  {% endfor %}
{% endset %}
{% set ignored_columns = file_columns | rejectattr("column") | join(", ", attribute="heading") %}
{% if renamed_columns or ignored_columns or record.choice_counts %}
<div class="columns">
  {% call ui.section("Chosen where the file is silent") %}
    {% call(item) ui.table(["Choice", "Rows"], record.choice_counts | dictsort, "Nothing had to be chosen.", numeric=["Rows"]) %}
      <td>{{ item[0] }}</td>
      <td class="numeric">{{ "{:,}".format(item[1]) }}</td>
    {% endcall %}
  {% endcall %}
  {% call ui.section("Columns") %}
    {{ ui.detail_list([("Read", renamed_columns), ("Not imported", ignored_columns)]) }}
  {% endcall %}
</div>
{% endif %}
{% call ui.section("Preview: " ~ record.describe_outcomes()) %}
  {% call(row) ui.table(["Row", "Name", "Date of birth", "Member number", "Household", "Change"], record.preview_rows) %}
    <td>{{ row.row_number }}</td>
    <td><strong>{{ row.name }}</strong>{% if row.get("split_last_name") %}<small>Last name: {{ row.split_last_name }}</small>{% endif %}</td>
    <td class="nowrap">{{ parse_date(row.date_of_birth) | date }}</td>
    <td>{{ row.member_number or "—" }}</td>
    <td class="nowrap">{{ row.household_number or "—" }}</td>
    <td>
      {{ ui.tag(row.outcome | label, {"new": "success", "updated": "warning"}.get(row.outcome, "neutral")) }}
      {% if row.description %}<small>{{ row.description | capitalize }}</small>{% endif %}
      {% for choice in row.get("choices", []) %}<small>{{ choice }}</small>{% endfor %}
      {% if row.get("login_note") %}<small>{{ row.login_note }}</small>{% endif %}
    </td>
  {% endcall %}
  {% if record.outcome_counts.values() | sum > record.preview_rows | length %}
    <p class="empty-text">The preview shows {{ record.preview_rows | length }} rows, with updates first. Every row was checked.</p>
  {% endif %}
{% endcall %}
