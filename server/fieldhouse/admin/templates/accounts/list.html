{% extends "list.html" %}

{% block subtitle %}The people who can sign in to this back office.{% endblock %}

{% block table %}
{% call(account) ui.table(["Name", "Email", "Role", "Branches", "Status"], records) %}
  <td>{{ ui.record_link("admins", account) }}</td>
  <td class="email">{{ account.email }}</td>
  <td>{{ account.role | label }}</td>
  <td>{{ "All branches" if account.has_all_branches else account.branches | join(", ") }}</td>
  <td>{{ ui.status_tag("active" if account.is_active else "disabled") }}</td>
{% endcall %}
{% endblock %}
