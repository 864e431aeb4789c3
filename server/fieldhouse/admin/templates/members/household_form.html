{% extends "form.html" %}

{% block form_fields %}
  {% for field in form %}
    {% if field.name == "first_name" %}<h2>Head of household</h2>{% endif %}
    {{ fields.render(field) }}
  {% endfor %}
{% endblock %}
