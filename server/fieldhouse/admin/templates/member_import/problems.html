{% if record.status == "needs_mapping" %}
  {{ ui.notice("Nothing is imported yet. Match the file's columns and values to Fieldhouse's, or correct it and upload it again.", "warning") }}
{% else %}
  {{ ui.notice("Nothing was imported. Correct the file and upload it again.", "danger") }}
{% endif %}
{% call ui.section("1 problem" if record.problem_count == 1 else "{:,} problems".format(record.problem_count)) %}
  {% call(problem) ui.table(["Row", "Column", "Problem"], record.problems) %}
    <td>{{ problem.row_number or "—" }}</td>
    <td class="nowrap">{{ problem.column or "—" }}</td>
    <td>{{ problem.message }}</td>
  {% endcall %}
  {% if record.problem_count > record.problems | length %}
    <p class="empty-text">These are the first {{ record.problems | length }}.</p>
  {% endif %}
{% endcall %}
