package bill

type Handler struct{ Service *Service }
