{% extends "timetable/offering_form.html" %}

{% block summary %}
{% if context.branches | length > 1 %}
<nav class="chips" aria-label="Branch">
  {% for branch in context.branches %}
  <a href="?branch={{ branch.id }}" {% if branch == context.get_selected_branch() %}aria-current="true"{% endif %}>{{ branch }}</a>
  {% endfor %}
</nav>
{% endif %}
{% endblock %}
