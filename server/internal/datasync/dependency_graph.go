package datasync

import (
	"slices"

	"github.com/google/uuid"
)

// dependencyGraph holds the links of one project.
type dependencyGraph struct {
	dependentIDs map[uuid.UUID][]uuid.UUID
	edgeCount    int
}

func newDependencyGraph() *dependencyGraph {
	return &dependencyGraph{dependentIDs: map[uuid.UUID][]uuid.UUID{}}
}

func (g *dependencyGraph) hasEdge(fromTaskID, toTaskID uuid.UUID) bool {
	return slices.Contains(g.dependentIDs[fromTaskID], toTaskID)
}

func (g *dependencyGraph) addEdge(fromTaskID, toTaskID uuid.UUID) {
	g.dependentIDs[fromTaskID] = append(g.dependentIDs[fromTaskID], toTaskID)
	g.edgeCount++
}

func (g *dependencyGraph) removeEdge(fromTaskID, toTaskID uuid.UUID) {
	if index := slices.Index(g.dependentIDs[fromTaskID], toTaskID); index >= 0 {
		g.dependentIDs[fromTaskID] = slices.Delete(g.dependentIDs[fromTaskID], index, index+1)
		g.edgeCount--
	}
}

func (g *dependencyGraph) removeTask(taskID uuid.UUID) {
	g.edgeCount -= len(g.dependentIDs[taskID])
	delete(g.dependentIDs, taskID)
	for fromTaskID := range g.dependentIDs {
		g.removeEdge(fromTaskID, taskID)
	}
}

// canReach reports whether a path, possibly empty, leads from startID to targetID.
func (g *dependencyGraph) canReach(startID, targetID uuid.UUID) bool {
	isVisited := map[uuid.UUID]bool{startID: true}
	for queue := []uuid.UUID{startID}; len(queue) > 0; queue = queue[1:] {
		if queue[0] == targetID {
			return true
		}
		for _, dependentID := range g.dependentIDs[queue[0]] {
			if !isVisited[dependentID] {
				isVisited[dependentID] = true
				queue = append(queue, dependentID)
			}
		}
	}
	return false
}
