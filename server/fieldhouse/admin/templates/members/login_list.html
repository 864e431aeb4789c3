{% extends "list.html" %}
{% import "members/macros.html" as member %}

{% block subtitle %}Everyone who has been invited to the app.{% endblock %}
{% block search_hint %}Name, number, email or phone{% endblock %}
{% block empty_text %}Invite a person from their household's page. You can then make them staff or a volunteer here.{% endblock %}

{% block table %}
{% call(user) ui.table(["Name", "Sign-in email", "Role", "Status"], records) %}
  <td>{{ ui.record_link("logins", user, user.person) }}</td>
  <td class="email">{{ user }}</td>
  <td>{{ member.role(user) }}</td>
  <td>{{ member.login_tag(user) }}</td>
{% endcall %}
{% endblock %}
